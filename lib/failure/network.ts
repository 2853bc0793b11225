import type { Failure } from '.';

/** The operator's X app has run out of something. Only the operator, or time, can mend it. */
export type Blockage = { kind: 'noCredit' | 'spendCap' | 'dailyUsageCap' | 'monthlyUsageCap' };

export type NetworkFailure =
  | Blockage
  /** `rateLimited` holds every call, and `endpointLimited` only the one that was tried. */
  | { kind: 'rateLimited' | 'endpointLimited'; until: number }
  | { kind: 'postDeleted' | 'postProtected' | 'userNotFound' | 'userProtected' | 'userSuspended' }
  | { kind: 'replyRefused' | 'likeRefused' | 'placeRefused' | 'duplicate' }
  | { kind: 'inboxClosed' | 'encryptionRequired' | 'missingScope' | 'staleCursor' }
  | { kind: 'searchHasNoWords' | 'searchTooLong' }
  /** Any other refusal, with the network's own reason. */
  | { kind: 'refused'; status: number; detail: string }
  | { kind: 'networkFault' | 'unreadableReply' };

const among =
  (...kinds: Failure['kind'][]) =>
  (failure: Failure) =>
    kinds.includes(failure.kind);

/** The network may have carried out the call. After any other failure it certainly did not. */
export const isOutcomeUnknown = among(
  'timeout',
  'unreachable',
  'cancelled',
  'networkFault',
  'unreadableReply',
  'unexpected',
);

export const isBlockage = among('noCredit', 'spendCap', 'dailyUsageCap', 'monthlyUsageCap') as (
  failure: Failure,
) => failure is Blockage;
