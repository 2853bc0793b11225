import { TABLES } from '@/db/sync/tables';
import { exportDiary } from '@/services/transfer/export/exportDiary';
import { cancelJob, currentJob } from '@/services/transfer/job';
import { restoreDiary } from '@/services/transfer/restore/restoreDiary';

export const incoming = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
  close() {},
});

export function memoryFolder() {
  const folder = {
    file: null,
    clear: async () => void (folder.file = null),
    async create(name) {
      const file = (folder.file = { name, blocks: [] });
      return {
        write: async (block) => void file.blocks.push(block),
        finish: async () => void (file.bytes = new Uint8Array(Buffer.concat(file.blocks))),
        abandon: async () => {},
      };
    },
  };
  return folder;
}

export async function exportOf(device, collectionId) {
  const folder = memoryFolder();
  const { outcome } = await exportDiary(device, { folder, collectionId });
  expect(outcome).toBe('done');
  return folder.file.bytes;
}

export const restore = (device, bytes) => restoreDiary(device, incoming(bytes));

/** Presses Cancel as soon as the running job's report satisfies `when`. */
export function cancelWhen(device, when) {
  const { state } = currentJob(device);
  const stop = state.subscribe(() => {
    if (!when(state.get())) return;
    stop();
    cancelJob(device);
  });
}

/** Every row that a transfer could touch, tombstones and stamps included. */
export async function rawRowsOf({ db }) {
  const rows = {};
  for (const kind of ['entry', 'annotation', 'collection', 'item'])
    rows[kind] = await db.read((reader) =>
      reader.select().from(TABLES[kind]).orderBy(TABLES[kind].id),
    );
  return rows;
}

const BOOKKEEPING = { updatedAt: 0, device: '', unsent: false, seq: null, heldUntil: null };

/** All that the user has, with the bytes of each image. */
export async function contentsOf(device) {
  const rows = Object.values(await rawRowsOf(device))
    .flat()
    .filter((row) => !row.deleted);
  const keys = rows.flatMap((row) => row.imageSyncKey ?? row.pictures?.map(({ key }) => key) ?? []);
  return {
    records: rows.map((row) => ({ ...row, ...BOOKKEEPING })),
    images: await Promise.all(
      keys.map(async (key) => [key, (await device.images.read(key))?.join()]),
    ),
  };
}
