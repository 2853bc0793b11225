export type CollectionsFailure = never;
