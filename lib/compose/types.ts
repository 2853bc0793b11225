import type { Failure } from '../failure';

export const MOST_PHOTOS = 4;
export const LONGEST_ALT_TEXT = 1000;

export interface DraftPhoto {
  /** Names its bytes in the account's image store. */
  key: string;
  alt: string;
}

export interface Place {
  id: string;
  name: string;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

/** The part of a draft that the user writes. */
export interface DraftContent {
  id: string;
  /** Set for a direct message, null for a post. */
  conversationId: string | null;
  replyToId: string | null;
  text: string;
  photos: DraftPhoto[];
  /** Set only while the location toggle is on. The network takes the place, never the point. */
  location: (Coordinates & { place: Place | null }) | null;
}

/** A send that got no clear answer, so the network may have stored it. */
export interface Attempt {
  text: string;
  photoKeys: string[];
  /** The newest id seen before it. Ids rise with time, so its copy has a higher one. */
  afterId: string;
}

export interface Draft extends DraftContent {
  status: 'draft' | 'sending' | 'failed';
  /** When the user pressed Post or Send. Without it, a draft is never sent. */
  queuedAt: number | null;
  /** Why it failed, or why it is still waiting. */
  failure: Failure | null;
  attempts: Attempt[];
  updatedAt: number;
}
