import { dropTokens, issueTokens } from './oauth/tokens';
import { generateConversations, generatePosts } from './sample/generated';
import { addUser, getLogins, LOGINS } from './world/logins';
import { mediaOf } from './world/media';
import { addGroup, addMessage } from './world/messages';
import {
  addPlace,
  addPost,
  deletePost,
  editPost,
  getPost,
  newestFirst,
  type NewPost,
} from './world/posts';
import type { PostRef, Token, UserRef, World } from './world/types';
import { getUser } from './world/users';

/** What a test can do to the world behind the API's back. */
export function worldControls(world: World) {
  const bound =
    <Args extends unknown[], Result>(action: (world: World, ...args: Args) => Result) =>
    (...args: Args) =>
      action(world, ...args);
  const heldBy = (user: UserRef | undefined, token: Token) =>
    !user || token.userId === getUser(world, user).id;

  return {
    logins: getLogins(world),

    addUser: bound(addUser),
    /** The live record: a change to it, such as `inbox = 'closed'`, takes effect at once. */
    user: bound(getUser),
    /** Protects the account and removes its followers. */
    protect(ref: UserRef) {
      const user = getUser(world, ref);
      user.protected = true;
      for (const other of world.users.values()) other.following.delete(user.id);
    },
    suspend(ref: UserRef) {
      getUser(world, ref).suspended = true;
    },

    addPost: bound(addPost),
    /** Adds posts oldest first. `describe` is given 1, 2, 3 and so on. */
    addPosts: (count: number, describe?: (position: number) => NewPost) =>
      Array.from({ length: count }, (_, index) => addPost(world, describe?.(index + 1))),
    editPost: bound(editPost),
    deletePost: bound(deletePost),
    revealPost(ref: PostRef) {
      getPost(world, ref).visibleAt = 0;
    },
    /** Newest first. */
    postsBy: (ref: UserRef = LOGINS.full.handle) => {
      const { id } = getUser(world, ref);
      return [...world.posts.values()].filter((post) => post.authorId === id).sort(newestFirst);
    },
    mediaOf: bound(mediaOf),
    addPlace: bound(addPlace),
    addBookmark(post: PostRef, user: UserRef = LOGINS.full.handle) {
      getUser(world, user).bookmarks.add(getPost(world, post).id);
    },

    addMessage: bound(addMessage),
    addGroup: bound(addGroup),
    /** In the order added. */
    messages: () => [...world.messages],

    generatePosts: bound(generatePosts),
    generateConversations: bound(generateConversations),

    /** An access token with every scope that the account can grant, without a sign-in. */
    tokenFor: (user: UserRef = LOGINS.full.handle) =>
      issueTokens(world, getUser(world, user)).access_token,
    /** Ends the access tokens of one user or of all. A refresh still works. */
    expireTokens: (user?: UserRef) =>
      dropTokens(world, (token) => token.kind === 'access' && heldBy(user, token)),
    /** Ends the refresh tokens too, as when a user disconnects the app on X. */
    revokeTokens: (user?: UserRef) => dropTokens(world, (token) => heldBy(user, token)),
  };
}
