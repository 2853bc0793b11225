export interface Author {
  id: string;
  handle: string;
  name: string;
  avatarUrl: string | null;
}

/** A stretch of a string in UTF-16 units, end exclusive, so `text.slice(start, end)` is exact. */
export interface TextRange {
  start: number;
  end: number;
}

export type Entity = TextRange &
  (
    | { kind: 'hashtag' | 'cashtag'; tag: string }
    | { kind: 'mention'; handle: string }
    | { kind: 'link'; url: string }
  );

export interface Media {
  kind: 'photo' | 'video' | 'gif';
  /** The photo, or the still of a video. */
  url: string;
  videoUrl: string | null;
  width: number | null;
  height: number | null;
  alt: string | null;
}

/**
 * The one shape that cards, filters, matching, search, charts and snapshots use.
 * A repost is its original with `repost` set. Times are epoch milliseconds.
 */
export interface Post {
  id: string;
  /** The id before any edit: the same for every version of a post. */
  firstId: string;
  /** Every version's id, oldest first. Only an edited post has them; read it by `versionIdsOf`. */
  versionIds?: string[];
  author: Author;
  /** Ready to show: unescaped, links in their readable form, media and quote addresses removed. */
  text: string;
  /** In order of position, never overlapping. */
  entities: Entity[];
  media: Media[];
  createdAt: number;
  conversationId: string;
  inReplyToId: string | null;
  quotedId: string | null;
  /** Null beside a `quotedId` when the quoted post is gone, or lay too deep for the reply to carry. */
  quoted: Post | null;
  repost: { id: string; by: Author; createdAt: number } | null;
  likeCount: number;
  repostCount: number;
  replyCount: number;
  placeName: string | null;
  sensitive: boolean;
  fetchedAt: number;
}

export interface Profile extends Author {
  bio: string;
  bioEntities: Entity[];
  bannerUrl: string | null;
  location: string | null;
  website: string | null;
  joinedAt: number | null;
  followerCount: number;
  followingCount: number;
  postCount: number;
  isProtected: boolean;
  verified: boolean;
  /** Null when the network does not say. */
  acceptsMessages: boolean | null;
  fetchedAt: number;
}
