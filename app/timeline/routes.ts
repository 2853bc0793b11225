import type { Routes } from '../navigation/types';

export type TimelineParams = {
  Timeline: undefined;
};

export const timelineRoutes: Routes<TimelineParams> = {
  Timeline: { path: 'timeline', load: () => import('./TimelineScreen') },
};
