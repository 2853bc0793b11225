import type { Routes } from '../navigation/types';

export type InsightsParams = {
  Insights: undefined;
  ChartPosts: { handle: string; chart: string; part: string };
  Profile: { handle: string };
};

export const insightsRoutes: Routes<InsightsParams> = {
  Insights: { path: 'insights', load: () => import('./InsightsScreen') },
  ChartPosts: { path: 'insights/:handle/:chart/:part', load: () => import('./ChartPostsScreen') },
  Profile: { path: 'profile/:handle', load: () => import('./ProfileScreen') },
};
