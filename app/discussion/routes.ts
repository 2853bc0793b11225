import type { Routes } from '../navigation/types';

export type DiscussionParams = {
  Post: { id: string };
  Search: { query?: string } | undefined;
};

export const discussionRoutes: Routes<DiscussionParams> = {};
