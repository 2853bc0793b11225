export type ComposeFailure = never;
