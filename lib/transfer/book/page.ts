import { formatTime } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import { documentOf, titleOf } from './document';
import { entryOf } from './entry';
import { markup } from './html';
import type { Book, ExportedEntry } from './types';

export const pageName = (number: number) => String(number).padStart(4, '0');
export const pagePath = (number: number) => `pages/${pageName(number)}.html`;

/** `2027-01`, in the device's time zone. */
export function monthOf(time: number) {
  const date = new Date(time);
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

const dayOf = (time: number) => new Date(time).getDate();

function runsOf(entries: readonly ExportedEntry[], periodOf: (time: number) => unknown) {
  const runs: { time: number; entries: ExportedEntry[] }[] = [];
  for (const entry of entries) {
    const last = runs.at(-1);
    if (last && periodOf(last.time) === periodOf(entry.archivedAt)) last.entries.push(entry);
    else runs.push({ time: entry.archivedAt, entries: [entry] });
  }
  return runs;
}

interface Page {
  number: number;
  isLast: boolean;
  entries: readonly ExportedEntry[];
}

export function entriesPage(book: Book, { number, isLast, entries }: Page) {
  const { t } = i18n;
  const weekdays = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
  const months = runsOf(entries, monthOf).map((month) => [
    markup`<h2 id="${monthOf(month.time)}">${formatTime(month.time, 'month')}</h2>`,
    runsOf(month.entries, dayOf).map(
      (day) => markup`<section class="day">
<h3>${dayOf(day.time)} <small>${weekdays.format(day.time)}</small></h3>
<div>${day.entries.map((entry) => entryOf(book, entry))}</div>
</section>`,
    ),
  ]);
  const turns = markup`
${number > 1 && markup`<a rel="prev" href="../${pagePath(number - 1)}">${t('transfer.book.earlier')}</a>`}
<a href="../index.html">${t('transfer.book.contents')}</a>
${!isLast && markup`<a rel="next" href="../${pagePath(number + 1)}">${t('transfer.book.later')}</a>`}`;
  const place = t('transfer.book.page', { number });
  return documentOf(
    `${titleOf(book)} · ${place}`,
    markup`<header class="running">
<h1><bdi>${titleOf(book)}</bdi>${(number > 1 || !isLast) && markup` <small>${place}</small>`}</h1>
<nav class="turns">${turns}</nav>
</header>
<main>${months}</main>
<footer class="turns">${turns}</footer>`,
  );
}
