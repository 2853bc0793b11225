import type { Routes } from '../navigation/types';

export type CollectionsParams = {
  Collections: undefined;
  Collection: { id: string };
  /** `term` is a hashtag or a search to start a new collection from. */
  CollectionEditor: { id?: string; term?: string } | undefined;
  BackgroundRefresh: undefined;
};

export const collectionsRoutes: Routes<CollectionsParams> = {
  Collections: { path: 'collections', load: () => import('./CollectionsScreen') },
  Collection: { path: 'collections/:id', load: () => import('./CollectionScreen') },
  CollectionEditor: { path: 'collections/edit', load: () => import('./CollectionEditorScreen') },
  BackgroundRefresh: {
    path: 'settings/background',
    load: () => import('./BackgroundRefreshScreen'),
  },
};
