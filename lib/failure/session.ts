export type SessionFailure = { kind: 'signedOut' };
