import { formatTime } from '@/locales/format';
import { markup } from './html';
import { pageName } from './page';
import type { ExportedEntry } from './types';

// A page that is opened from a folder may load scripts beside it, but may not fetch anything.
// So each page's words are a script, and a search loads them as it goes, newest first.

export const searchPath = (page: number) => `search/${pageName(page)}.js`;

export function searchData(entries: readonly ExportedEntry[]): string {
  const rows = entries.map(({ post, archivedAt, notes, collections }) => ({
    id: post.firstId,
    date: formatTime(archivedAt, 'date'),
    author: [post.author.name, post.author.handle].filter(Boolean).join(' @'),
    texts: [post.text, post.quoted?.text, ...notes.map((note) => note.text)].filter(Boolean),
    collections: collections.map(({ id }) => id),
  }));
  return `document.currentScript.rows = ${JSON.stringify(rows.reverse())};\n`;
}

export const SEARCH_SCRIPT = markup`
const AT_ONCE = 50;
const PAGES_AHEAD = 16;
const [form] = document.forms;
const [calendar, results] = ['calendar', 'results'].map((id) => document.getElementById(id));
const [list, notice, more] = results.children;
const element = (name, properties) => Object.assign(document.createElement(name), properties);
const fold = (text) => text.normalize('NFKD').replace(/[\\u0300-\\u036f]/g, '').toLowerCase();
const nameOf = (page) => String(page).padStart(4, '0');
const loaded = [];
let current;

const rowsOf = (page) =>
  (loaded[page] ??= new Promise((resolve) => {
    const script = element('script', { src: 'search/' + nameOf(page) + '.js' });
    script.onload = script.onerror = () => {
      script.remove();
      resolve(script.rows ?? []);
    };
    document.head.append(script);
  }));

function show(row, page, words) {
  const text = row.texts.find((each) => words.some((word) => fold(each).includes(word)));
  const link = element('a', { href: 'pages/' + nameOf(page) + '.html#' + row.id });
  link.append(
    element('small', { textContent: row.date + ' · ' }),
    element('strong', { textContent: row.author, dir: 'auto' }),
    element('span', { textContent: text ?? row.texts[0] ?? '', dir: 'auto' }),
  );
  list.appendChild(element('li')).append(link);
}

async function findMore(search) {
  const wanted = list.children.length + AT_ONCE;
  more.hidden = true;
  notice.textContent = notice.dataset.busy;
  while (search.page > 0 && list.children.length < wanted) {
    const page = search.page--;
    for (let next = page; next > Math.max(0, page - PAGES_AHEAD); next--) rowsOf(next);
    const rows = await rowsOf(page);
    if (search !== current) return;
    for (const row of rows) {
      if (search.collection && !row.collections.includes(search.collection)) continue;
      row.folded ??= fold([row.author, ...row.texts].join(' '));
      if (search.words.every((word) => row.folded.includes(word))) show(row, page, search.words);
    }
  }
  notice.textContent = list.children.length > 0 ? '' : notice.dataset.none;
  more.hidden = search.page === 0;
}

function start() {
  const words = fold(form.words.value).match(/\\S+/g) ?? [];
  current = { words, collection: form.collection?.value, page: Number(form.dataset.pages) };
  results.hidden = words.length === 0 && !current.collection;
  calendar.hidden = !results.hidden;
  list.replaceChildren();
  if (!results.hidden) findMore(current);
}

form.hidden = false;
form.oninput = start;
form.onsubmit = (event) => event.preventDefault();
more.onclick = () => findMore(current);
// After Back, the browser fills the form in again just after showing the page.
onpageshow = (event) => event.persisted || setTimeout(start);
`;
