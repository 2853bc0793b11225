import type { Routes } from '../navigation/types';

export type ComposeParams = {
  Compose: { replyTo?: string; draft?: string } | undefined;
  Drafts: undefined;
};

export const composeRoutes: Routes<ComposeParams> = {};
