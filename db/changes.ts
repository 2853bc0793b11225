export const TOPICS = [
  /** The rows of a feed. Id: the feed's name. */
  'timeline',
  /** Id: the feed's name. */
  'unread',
  /** A cached post. Id: its listed id. */
  'post',
  /** Whether a post is archived, liked or reposted. Id: its `firstId`. */
  'marks',
  /** Which entries the diary's lists hold. */
  'diary',
  /** One entry, its annotations or its memberships. Id: the entry's. */
  'entry',
  /** Id: an image key. */
  'image',
  /** Id: a collection's. */
  'collection',
  /** This device changed a record that syncs. */
  'unsent',
  'sync',
  'draft',
  'conversation',
  'discussion',
  'profile',
  'usage',
  'readLater',
  /** A value of `db/values.ts`. Id: its name. */
  'value',
] as const;

export type Topic = (typeof TOPICS)[number];

/** What a commit changed, in the shape of a cache tag. With no id it covers the whole topic. */
export interface Change {
  type: Topic;
  id?: string;
}
