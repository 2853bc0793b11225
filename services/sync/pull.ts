import { syncCursor } from '@/db/sync/state';
import { quietly } from '@/lib/quietly';
import type { Page } from '@/protocol/sync';
import type { AccountContext } from '../context';
import { applyPage, type ReadPage } from './applyPage';
import { fromEnvelope } from './envelopes';
import type { Cycle } from './types';

/**
 * Returns once only the commit is left, which needs nothing more of this thread. The timer lets the
 * commit set off first. Android stops timers in the background, and there it returns at the end.
 */
const startWriting = (context: AccountContext, page: ReadPage) =>
  new Promise<{ written: Promise<boolean> }>((resolve) => {
    const carryOn = () => resolve({ written });
    const written = context.db.write((tx) =>
      applyPage(tx, context, page).finally(() => setTimeout(carryOn, 0)),
    );
    written.then(carryOn, carryOn);
  });

/**
 * Pulls to the end and repairs. False when it stopped short to wait for an Undo to pass.
 * While SQLite's thread commits one page, the next is checked here and the one after it travels.
 * A failure of either surfaces when it is awaited.
 */
export async function pull({ context, backend }: Cycle): Promise<boolean> {
  let since = await context.db.read(syncCursor.read);
  let coming: Promise<Page> | null = backend.pull(since);
  let written = Promise.resolve(true);
  try {
    while (coming) {
      const page: Page = await coming;
      // Any write, receipt or purge changes the cursor, so the same one means nothing happened.
      if (page.cursor === since && !page.reset) break;

      coming = page.more ? backend.pull(page.cursor) : null;
      if (coming) quietly(coming);
      const read = { ...page, records: page.records.map(fromEnvelope), first: since === null };
      if (!(await written)) break;
      ({ written } = await startWriting(context, read));
      since = page.cursor;
    }
  } finally {
    await written;
  }
  return written;
}
