import type { Routes } from '../navigation/types';

export type ComposeParams = {
  Compose: { replyTo?: string; draft?: string } | undefined;
  Drafts: undefined;
};

export const composeRoutes: Routes<ComposeParams> = {
  Compose: {
    path: 'compose',
    load: () => import('./ComposeScreen'),
    presentation: 'fullScreenModal',
  },
  Drafts: { path: 'drafts', load: () => import('./DraftsScreen') },
};
