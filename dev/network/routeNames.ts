/** What faults and the call log call each route. */
export type RouteName =
  | 'authorize'
  | 'token'
  | 'revoke'
  | 'me'
  | 'user'
  | 'users'
  | 'userByHandle'
  | 'home'
  | 'mentions'
  | 'userPosts'
  | 'quotes'
  | 'bookmarks'
  | 'post'
  | 'posts'
  | 'search'
  | 'searchAll'
  | 'createPost'
  | 'deletePost'
  | 'like'
  | 'unlike'
  | 'repost'
  | 'unrepost'
  | 'bookmark'
  | 'unbookmark'
  | 'follow'
  | 'unfollow'
  | 'upload'
  | 'altText'
  | 'messages'
  | 'conversation'
  | 'messagePhoto'
  | 'sendMessage'
  | 'createGroup'
  | 'picture'
  | 'avatar'
  | 'video'
  | 'page';

declare module 'fastify' {
  interface FastifyContextConfig {
    standIn?: RouteName;
  }
}

export const named = (standIn: RouteName) => ({ config: { standIn } });
