import type { Post } from '../post/types';
import type { Excerpt } from './notes';

export type DiaryFilter =
  | { kind: 'all' | 'kept' | 'notes' }
  | { kind: 'collection'; id: string }
  /** Entries archived on this date in earlier years. */
  | { kind: 'anniversary'; day: number };

export interface DiaryView {
  filter: DiaryFilter;
  query: string;
}

/** An entry as a list shows it. */
export interface ListedEntry {
  postId: string;
  /** The snapshot, with this device's copies of its pictures. */
  post: Post;
  archivedAt: number;
  kept: boolean;
  noteCount: number;
  photoCount: number;
  excerpt: Excerpt | null;
  /** The first few of the user's photos. Null stands for one that has not arrived. */
  photos: (string | null)[];
  /** Why the collection being listed took it. */
  matchedTerms: string[];
  /** An import put it in the collection being listed. */
  imported: boolean;
}

export interface ShownAnnotation {
  id: string;
  kind: 'text' | 'image';
  createdAt: number;
  body: string;
  uri: string | null;
}

/** Text for an entry: a new note when `annotationId` is empty, or else that annotation's new text. */
export interface NoteText {
  postId: string;
  annotationId: string;
  body: string;
}

/** An entry as its own screen shows it. */
export interface OpenedEntry extends Pick<ListedEntry, 'postId' | 'post' | 'archivedAt' | 'kept'> {
  /** Another device deleted it while a note was being written here. */
  deleted: boolean;
  annotations: ShownAnnotation[];
  drafts: NoteText[];
}
