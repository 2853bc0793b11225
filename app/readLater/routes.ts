import type { Routes } from '../navigation/types';

export type ReadLaterParams = {
  ReadLater: undefined;
};

export const readLaterRoutes: Routes<ReadLaterParams> = {
  ReadLater: { path: 'settings/read-later', load: () => import('./ReadLaterScreen') },
};
