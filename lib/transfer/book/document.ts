import { i18n } from '@/locales/i18n';
import { markup, type Html } from './html';
import { STYLE } from './style';
import type { Book } from './types';

export const titleOf = ({ collectionName, account }: Book) =>
  collectionName ?? i18n.t('transfer.book.title', { name: account.name });

/** Each page carries its own style, so that it still looks right when it is opened by itself. */
export const documentOf = (title: string, body: Html) =>
  markup`<!doctype html>
<html lang="${i18n.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<title>${title}</title>
<style>${STYLE}</style>
${body}
</html>
`.markup;
