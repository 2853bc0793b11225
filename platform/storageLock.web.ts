import { FailureError } from '@/lib/failure';
import type { StorageLock } from './storageLock';

const NAME = 'tuckbird-storage';
const RELEASE_MS = 1000;

// Only unloading frees the database's files. The reloaded tab then waits its turn.
const tabs = new BroadcastChannel(NAME);
tabs.onmessage = () => location.reload();

let claimed: Promise<void> | undefined;
let failedBefore = false;

/** SQLite's files open in one tab at a time, so a page holds this lock for as long as it lives. */
export const storageLock: StorageLock = {
  claim: (onWait) =>
    (claimed ??= new Promise((resolve, reject) => {
      if (!isSecureContext) throw new FailureError({ kind: 'insecurePage' });
      const hold = () => new Promise(() => resolve());
      navigator.locks
        .request(NAME, { ifAvailable: true }, (lock) => {
          if (lock) return hold();
          onWait();
          return navigator.locks.request(NAME, hold);
        })
        .catch(reject);
    })),
  // A closed tab's worker can hold the files for seconds after its lock is gone. SQLite's worker
  // asks for them only once, so both waiting and Retry need a new page.
  async restartAfter(error) {
    const held = String(error).includes('NoModificationAllowedError');
    const spent = failedBefore && String(error).includes('Invalid VFS state');
    failedBefore = true;
    if (held || spent) await new Promise(() => setTimeout(() => location.reload(), RELEASE_MS));
  },
  takeOver: () => tabs.postMessage('step aside'),
  keepFiles: () => void navigator.storage.persist(),
};
