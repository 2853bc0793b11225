export type NetworkFailure = never;
