import type { Routes } from '../navigation/types';

export type CollectionsParams = {
  Collections: undefined;
  Collection: { id: string };
  CollectionEditor: { id?: string; term?: string } | undefined;
  BackgroundRefresh: undefined;
};

export const collectionsRoutes: Routes<CollectionsParams> = {};
