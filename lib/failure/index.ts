import type { CollectionsFailure } from './collections';
import type { ComposeFailure } from './compose';
import type { DiaryFailure } from './diary';
import type { InsightsFailure } from './insights';
import type { MessagesFailure } from './messages';
import type { NetworkFailure } from './network';
import type { ReadLaterFailure } from './readLater';
import type { SessionFailure } from './session';
import type { SyncFailure } from './sync';
import type { TransferFailure } from './transfer';

/** Everything that can go wrong. Each kind has its words under `failures` in `locales/`. */
export type Failure =
  | { kind: 'offline' | 'unreachable' | 'timeout' | 'diskFull' | 'cancelled' | 'unexpected' }
  | SessionFailure
  | NetworkFailure
  | DiaryFailure
  | CollectionsFailure
  | ComposeFailure
  | MessagesFailure
  | ReadLaterFailure
  | SyncFailure
  | InsightsFailure
  | TransferFailure;

/** Carries a `Failure` up to the store. The message is the kind alone, so it is safe to log. */
export class FailureError extends Error {
  constructor(
    readonly failure: Failure,
    options?: ErrorOptions,
  ) {
    super(failure.kind, options);
  }
}

// SQLite, browsers, Android and iOS each report a full disk in their own words.
const DISK_FULL =
  /disk is full|SQLITE_FULL|QuotaExceeded|ENOSPC|no space left|out of space|enough space/i;

export function failureOf(error: unknown): Failure {
  if (error instanceof FailureError) return error.failure;
  // The cause comes first: a query error's own message quotes the user's text.
  const cause = (error as Error | null | undefined)?.cause;
  if (cause) return failureOf(cause);
  return { kind: DISK_FULL.test(String(error)) ? 'diskFull' : 'unexpected' };
}

/** For `catch`: recovers from one kind of failure, and throws any other. */
export const onFailure =
  <Result>(kind: Failure['kind'], recover: () => Result) =>
  (error: unknown): Result => {
    if (failureOf(error).kind !== kind) throw error;
    return recover();
  };
