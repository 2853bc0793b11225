export type SyncTables = Record<never, never>;
