import type { Routes } from '../navigation/types';

export type DiscussionParams = {
  Post: { id: string };
  Search: { query?: string } | undefined;
};

export const discussionRoutes: Routes<DiscussionParams> = {
  Post: { path: 'post/:id', load: () => import('./PostScreen') },
  Search: { path: 'search', load: () => import('./SearchScreen') },
};
