import type { SyncStatus } from '@/lib/sync/status';
import type { Reader } from '../database';
import { fullPullProgress, syncOutcome } from './state';
import { countUnsent } from './unsent';

export const readSyncStatus = async (reader: Reader): Promise<SyncStatus> => ({
  ...(await syncOutcome.read(reader)),
  waiting: await countUnsent(reader),
  progress: await fullPullProgress.read(reader),
});
