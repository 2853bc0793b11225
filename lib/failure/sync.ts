export type SyncFailure = never;
