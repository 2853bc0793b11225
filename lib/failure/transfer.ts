export type TransferFailure = never;
