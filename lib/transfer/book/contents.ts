import { formatNumber } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import { documentOf, titleOf } from './document';
import { markup } from './html';
import { monthOf, pagePath } from './page';
import { SEARCH_SCRIPT } from './search';
import type { Book, Month } from './types';

interface Contents {
  pages: number;
  /** By `monthOf`. */
  months: ReadonlyMap<string, Month>;
  /** By collection id. */
  postsIn: ReadonlyMap<string, number>;
  notes: number;
}

function calendar({ months }: Contents) {
  const names = new Intl.DateTimeFormat(undefined, { month: 'short' });
  const fullest = Math.max(...[...months.values()].map(({ entries }) => entries));
  const years = [...new Set([...months.keys()].map((month) => parseInt(month)))].reverse();

  function cell(time: number) {
    const month = months.get(monthOf(time));
    if (!month) return markup`<span>${names.format(time)}</span>`;
    return markup`<a href="${pagePath(month.page)}#${monthOf(time)}" style="--share: ${Math.ceil((100 * month.entries) / fullest)}%">${names.format(time)} <small>${formatNumber(month.entries)}</small></a>`;
  }

  return years.map((year) => {
    const cells = Array.from({ length: 12 }, (_, month) =>
      cell(new Date(year, month, 15).getTime()),
    );
    return markup`<section class="year"><h2>${year}</h2><div>${cells}</div></section>\n`;
  });
}

function searchForm({ collections, collectionName }: Book, { pages, postsIn }: Contents) {
  const { t } = i18n;
  const options = collections.map(
    ({ id, name }) =>
      markup`<option value="${id}">${name} (${formatNumber(postsIn.get(id) ?? 0)})</option>`,
  );
  return markup`<form role="search" data-pages="${pages}" hidden>
<input type="search" name="words" aria-label="${t('transfer.book.search')}" placeholder="${t('transfer.book.search')}">
${!collectionName && options.length > 0 && markup`<select name="collection" aria-label="${t('transfer.book.collection')}"><option value="">${t('transfer.book.everything')}</option>${options}</select>`}
</form>
<div id="results" hidden>
<ol></ol>
<p role="status" data-busy="${t('transfer.book.searching')}" data-none="${t('transfer.book.nothingFound')}"></p>
<button hidden>${t('transfer.book.more')}</button>
</div>`;
}

export function contentsPage(book: Book, contents: Contents) {
  const { t } = i18n;
  const entries = [...contents.months.values()].reduce((sum, month) => sum + month.entries, 0);
  const counts = [
    t('transfer.counts.entries', { count: entries }),
    t('transfer.counts.notes', { count: contents.notes }),
  ];
  return documentOf(
    titleOf(book),
    markup`<header class="cover">
<small>@${book.account.handle}</small>
<h1><bdi>${titleOf(book)}</bdi></h1>
<p>${counts.join(' · ')}</p>
<nav class="turns"><a href="${pagePath(1)}">${t('transfer.book.start')}</a>
${contents.pages > 1 && markup`<a href="${pagePath(contents.pages)}">${t('transfer.book.latest')}</a>`}</nav>
</header>
<main>
${searchForm(book, contents)}
<div id="calendar">${calendar(contents)}</div>
</main>
<footer><small>${t('transfer.book.exported', { time: book.exportedAt })}</small></footer>
<script>${SEARCH_SCRIPT}</script>`,
  );
}
