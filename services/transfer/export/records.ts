import type { Collection } from '@/db/schema/collections';
import type { WholeEntry } from '@/db/transfer/read';
import { BODIES } from '../../sync/bodies';
import type { ExportedCollection, ExportedEntry } from '../format';

const versionOf = ({ updatedAt, extra }: Pick<Collection, 'updatedAt' | 'extra'>) => ({
  updatedAt,
  extra: extra ?? undefined,
});

export const exportedCollection = (collection: Collection): ExportedCollection => ({
  id: collection.id,
  ...BODIES.collection.parse(collection),
  ...versionOf(collection),
});

export function exportedEntry(
  { entry, notes, items }: WholeEntry,
  fileOfKey: ReadonlyMap<string, string>,
): ExportedEntry {
  const image = (key: string) => ({ key, file: fileOfKey.get(key) ?? null });
  return {
    post: entry.postSnapshot,
    archivedAt: entry.archivedAt,
    keptAt: entry.keptAt,
    ...versionOf(entry),
    pictures: entry.pictures.map((picture) => ({ ...picture, ...image(picture.key) })),
    notes: notes.map((note) => ({
      id: note.id,
      text: note.body,
      photo: note.imageSyncKey ? image(note.imageSyncKey) : null,
      createdAt: note.createdAt,
      ...versionOf(note),
    })),
    collections: items.map((item) => ({
      id: item.collectionId,
      matchedTerms: item.matchedTerms,
      addedAt: item.addedAt,
      ...versionOf(item),
    })),
  };
}
