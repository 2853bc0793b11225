import { contentsPage } from '@/lib/transfer/book/contents';
import { entriesPage, monthOf, pagePath } from '@/lib/transfer/book/page';
import { searchData, searchPath } from '@/lib/transfer/book/search';
import type { Book, Month } from '@/lib/transfer/book/types';
import type { ExportedEntry } from '../format';
import type { ZipWriter } from '../zip/write';

/** Any browser opens and prints this many at once, pictures included. */
const ENTRIES_PER_PAGE = 200;

/** Writes the diary as web pages. Entries come oldest first. */
export function bookWriter(zip: ZipWriter, book: Book) {
  const months = new Map<string, Month>();
  const postsIn = new Map<string, number>();
  const waiting: ExportedEntry[] = [];
  let number = 1;
  let notes = 0;

  async function writePage(isLast: boolean) {
    const entries = waiting.splice(0);
    await zip.addText(pagePath(number), entriesPage(book, { number, isLast, entries }));
    await zip.addText(searchPath(number), searchData(entries));
  }

  return {
    async add(entry: ExportedEntry) {
      if (waiting.length === ENTRIES_PER_PAGE) {
        await writePage(false);
        number += 1;
      }
      waiting.push(entry);
      const month = monthOf(entry.archivedAt);
      const { page = number, entries = 0 } = months.get(month) ?? {};
      months.set(month, { page, entries: entries + 1 });
      for (const { id } of entry.collections) postsIn.set(id, (postsIn.get(id) ?? 0) + 1);
      notes += entry.notes.length;
    },
    async finish() {
      await writePage(true);
      await zip.addText(
        'index.html',
        contentsPage(book, { pages: number, months, postsIn, notes }),
      );
    },
  };
}
