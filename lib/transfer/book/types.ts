import type { ExportedCollection } from '@/services/transfer/format';

export type { ExportedEntry } from '@/services/transfer/format';

/** What every page of an exported diary knows. */
export interface Book {
  account: { handle: string; name: string };
  exportedAt: number;
  collections: readonly ExportedCollection[];
  /** Set when the book is one collection. */
  collectionName?: string;
  webUrl: string;
}

export interface Month {
  /** The page that it starts on. */
  page: number;
  entries: number;
}
