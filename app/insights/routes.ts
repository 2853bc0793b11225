import type { Routes } from '../navigation/types';

export type InsightsParams = {
  Insights: undefined;
  Profile: { handle: string };
};

export const insightsRoutes: Routes<InsightsParams> = {};
