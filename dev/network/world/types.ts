import type { Look } from '../pictures/avatars';
import type { Scene } from '../pictures/scenes';

type Access = 'full' | 'selfServe' | 'noMessages';

export interface User {
  id: string;
  handle: string;
  name: string;
  bio: string;
  location?: string;
  website?: string;
  joinedAt: number;
  followers: number;
  verified: boolean;
  protected: boolean;
  suspended: boolean;
  /** What the API lets this account do once it has signed in. */
  access: Access;
  inbox: 'open' | 'closed' | 'encrypted';
  /** With `off` a post's place is dropped in silence; with `refused` the post fails. */
  geotagging: 'on' | 'off' | 'refused';
  look?: Look;
  /** What the banner shows, and the avatar too when there is no `look`. */
  scene?: Scene;
  following: Set<string>;
  likes: Set<string>;
  bookmarks: Set<string>;
}

export interface Link {
  short: string;
  expanded: string;
  mediaKey?: string;
}

export interface Post {
  id: string;
  authorId: string;
  createdAt: number;
  /** Lists leave the post out until this time. */
  visibleAt: number;
  /** What the author sent, by which a duplicate is known. */
  typed: string;
  /** Whole and unescaped, with each link already shortened. */
  text: string;
  links: Link[];
  lang: string;
  conversationId: string;
  replyTo?: { id: string; authorId: string };
  quoteId?: string;
  repostId?: string;
  mediaIds: string[];
  placeId?: string;
  sensitive: boolean;
  /** The id of every version, oldest first. */
  versions: string[];
  counts: { likes: number; reposts: number; replies: number; quotes: number };
}

export interface Media {
  id: string;
  key: string;
  type: 'photo' | 'video' | 'animated_gif';
  width: number;
  height: number;
  alt?: string;
  scene?: Scene;
  /** Varies the drawing of the scene. */
  seed: string;
  /** Set once it is sent in a message, which makes a photo private. */
  messageId?: string;
  upload?: { ownerId: string; category: string; bytes: Buffer };
}

export interface Place {
  id: string;
  name: string;
  fullName: string;
  countryCode: string;
  latitude: number;
  longitude: number;
}

export interface Message {
  id: string;
  type: 'MessageCreate' | 'ParticipantsJoin' | 'ParticipantsLeave';
  conversationId: string;
  senderId: string;
  createdAt: number;
  text: string;
  links: Link[];
  mediaIds: string[];
  participantIds?: string[];
}

export interface Token {
  kind: 'access' | 'refresh';
  /** Shared by all the tokens that descend from one sign-in. */
  grant: string;
  userId: string;
  scopes: string[];
  expiresAt: number;
}

/** Everything that a restart keeps. */
export interface State {
  users: Map<string, User>;
  posts: Map<string, Post>;
  media: Map<string, Media>;
  places: Map<string, Place>;
  messages: Message[];
  /** The members of each conversation. */
  conversations: Map<string, string[]>;
  tokens: Map<string, Token>;
  serial: number;
  /** How far the sample world has got with its new posts. */
  arrivals?: { count: number; lastAt: number };
}

export interface World extends State {
  now: () => number;
  /** The origin that clients reach. */
  url: string;
  /** Whether the home timeline stops at 3,200 posts or 7 days. */
  limitedReach: boolean;
}

/** A user, or their id or handle. */
export type UserRef = string | { id: string };
/** A post, or its id. */
export type PostRef = string | { id: string };
