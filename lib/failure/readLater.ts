export type ReadLaterFailure = never;
