// An import's collection has a derived id, so that importing again, on any device, finds it.

export type ImportSource = 'bookmarks' | 'posts' | 'likes';

export const importIdOf = (source: ImportSource, accountId: string) =>
  `import-${source}-${accountId}`;

export const isImported = (collectionId: string) => collectionId.startsWith('import-');
