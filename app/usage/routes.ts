import type { Routes } from '../navigation/types';

export type UsageParams = {
  Usage: undefined;
};

export const usageRoutes: Routes<UsageParams> = {
  Usage: { path: 'settings/usage', load: () => import('./UsageScreen') },
};
