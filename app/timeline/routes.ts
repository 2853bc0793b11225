import type { Routes } from '../navigation/types';
import TimelineScreen from './TimelineScreen';

export type TimelineParams = {
  Timeline: undefined;
};

export const timelineRoutes: Routes<TimelineParams> = {
  // The first screen ships with the app's first script, which saves a launch a round trip.
  Timeline: { path: 'timeline', load: async () => ({ default: TimelineScreen }) },
};
