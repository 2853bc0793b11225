import type { Post } from '../post/types';
import type { Thread } from './thread';

export type Absence = 'postDeleted' | 'postProtected';

/** How much of a list has been fetched. */
export type Progress = 'none' | 'some' | 'all';

export interface Discussion extends Thread {
  post: Post;
  /** Set when the network no longer shows the post, so that this is a saved copy. */
  absence: Absence | null;
  /** Why the missing parent is missing, once the network has said. */
  parentAbsence: Absence | null;
  reactions: Post[];
  progress: { replies: Progress; quotes: Progress };
}

export type DiscussionTab = 'thread' | 'reactions';
