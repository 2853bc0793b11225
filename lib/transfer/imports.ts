// An import's collection has a derived id, so that importing again, on any device, finds it.

export type ImportSource = 'bookmarks' | 'posts' | 'likes';

export const importIdOf = (source: ImportSource, accountId: string) =>
  `import-${source}-${accountId}`;

export const isImported = (collectionId: string) => collectionId.startsWith('import-');

/**
 * Whether an import, and not the user's hand, put a post in its collection. Such an item has the
 * automatic stamp or, once that has been replaced, the very date that the import gave its entry.
 */
export const cameByImport = (
  item: { collectionId: string; updatedAt: number; addedAt: number },
  entry: { archivedAt: number },
) => isImported(item.collectionId) && (item.updatedAt === 0 || item.addedAt === entry.archivedAt);
