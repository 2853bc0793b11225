export type SyncFailure =
  | { kind: 'syncServerError'; status: number }
  | { kind: 'syncBadReply' }
  | { kind: 'syncPaused'; until: number }
  | { kind: 'syncAccountFull' | 'syncTooLarge' | 'syncInvalid'; count: number };
