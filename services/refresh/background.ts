import { runningCollections, updateRun } from '@/db/collections/runs';
import { i18n } from '@/locales/i18n';
import type { Notifier } from '@/platform/notifier/types';
import type { AccountContext } from '../context';
import { copyPictures } from '../diary/pictures';
import { refreshAll, syncQuietly } from './refresh';

/** Also counts what an earlier run gathered, if the system ended that run before it could say so. */
async function announceGathered(context: AccountContext, notifier: Notifier) {
  for (const { id, name, run } of await context.db.read(runningCollections)) {
    const count = run.unannounced;
    if (count === 0) continue;
    // Cleared first: a notification that is lost does less harm than one that repeats.
    await context.db.write((tx) => updateRun(tx, id, { unannounced: 0 }));
    if (context.preferences.get().notifications)
      await notifier.notify(name, i18n.t('collections.notice.text', { count, name }), id);
  }
}

/** A refresh with nobody looking. It returns soon after `signal` aborts, and says whether it worked. */
export async function refreshInBackground(
  context: AccountContext,
  { notifier, signal }: { notifier: Notifier; signal: AbortSignal },
): Promise<boolean> {
  const result = await refreshAll(context, { automatic: true, unattended: true, signal }).catch(
    () => null,
  );
  await announceGathered(context, notifier);
  if (!signal.aborted) {
    // Sync may be queued behind a cycle that began in the foreground and does not heed this signal.
    const outOfTime = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await Promise.race([
      Promise.allSettled([syncQuietly(context, signal), copyPictures(context, signal)]),
      outOfTime,
    ]);
  }
  return result?.failure === null;
}
