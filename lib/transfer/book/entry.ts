import { formatTime } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import { permalink } from '../../post/addresses';
import { directionOf, spansOf } from '../../post/spans';
import { isWebAddress } from '../../post/text';
import type { Media, Post } from '../../post/types';
import { markup, type Html } from './html';
import type { Book, ExportedEntry } from './types';

/** The file of a picture's best copy. A page loads nothing that is not in the export. */
type FileOf = (url: string | null) => string | null | undefined;

function picture(file: string | null | undefined, description: string, badge?: string | false) {
  if (!file)
    return markup`<span class="absent">${i18n.t('transfer.book.absent', { description })}</span>`;
  return markup`<a href="../${file}"><img src="../${file}" alt="${description}">${badge && markup`<small>${badge}</small>`}</a>`;
}

function gallery({ media, sensitive }: Post, fileOf: FileOf) {
  if (media.length === 0) return null;
  const shown = ({ kind, url, alt }: Media) => {
    const name = i18n.t(`transfer.book.media.${kind}`);
    return picture(fileOf(url), alt ?? name, kind !== 'photo' && name);
  };
  const pictures = markup`<div class="pictures">${media.map(shown)}</div>`;
  if (!sensitive) return pictures;
  return markup`<details><summary>${i18n.t('transfer.book.sensitive')}</summary>${pictures}</details>`;
}

const richText = ({ text, entities }: Post) =>
  spansOf(text, entities, []).map(({ start, end, entity }) => {
    const words = text.slice(start, end);
    if (entity?.kind === 'link' && isWebAddress(entity.url))
      return markup`<a href="${entity.url}" dir="ltr">${words}</a>`;
    return entity ? markup`<b dir="auto">${words}</b>` : words;
  });

function postOf(book: Book, post: Post, fileOf: FileOf): Html {
  const { name, handle, avatarUrl } = post.author;
  const avatar = fileOf(avatarUrl);
  return markup`<header>
${avatar ? markup`<img class="avatar" src="../${avatar}" alt="">` : markup`<span class="avatar" aria-hidden="true">${handle.charAt(0) || '?'}</span>`}
<div><strong dir="auto">${name}</strong>
<small>${handle && `@${handle} · `}<a href="${permalink(book.webUrl, post)}">${formatTime(post.createdAt, 'moment')}</a>${post.placeName && markup` · <bdi>${post.placeName}</bdi>`}</small></div>
</header>
${post.text && markup`<p dir="${directionOf(post.text)}">${richText(post)}</p>`}
${gallery(post, fileOf)}
${post.quoted && markup`<blockquote>${postOf(book, post.quoted, fileOf)}</blockquote>`}`;
}

const noteOf = ({ text, photo, createdAt }: ExportedEntry['notes'][number]) =>
  markup`<div class="note">
${photo && markup`<div class="pictures">${picture(photo.file, i18n.t('transfer.book.media.photo'))}</div>`}
${text && markup`<p dir="auto">${text}</p>`}
<small>${formatTime(createdAt, 'moment')}</small>
</div>`;

export function entryOf(book: Book, { post, pictures, notes, collections }: ExportedEntry) {
  const fileOf: FileOf = (url) => pictures.findLast((copy) => copy.url === url && copy.file)?.file;
  const homes = book.collections.filter(({ id }) => collections.some((item) => item.id === id));
  return markup`<article id="${post.firstId}">
<div class="post">${postOf(book, post, fileOf)}
${homes.length > 0 && markup`<ul class="chips">${homes.map(({ name }) => markup`<li dir="auto">${name}</li>`)}</ul>`}
</div>
${notes.map(noteOf)}
</article>
`;
}
