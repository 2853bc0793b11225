import type { SyncStatus } from '@/lib/sync/status';
import type { Reader } from '../database';
import { openPull, syncOutcome } from './state';
import { countUnsent } from './unsent';

export async function readProgress(reader: Reader): Promise<SyncStatus['progress']> {
  const pull = await openPull.read(reader);
  return pull?.whole ? pull.progress : null;
}

export const readSyncStatus = async (reader: Reader): Promise<SyncStatus> => ({
  ...(await syncOutcome.read(reader)),
  waiting: await countUnsent(reader),
  progress: await readProgress(reader),
});
