import type { Blockage, NetworkFailure } from '../failure/network';

/** What the network has said about calls to come. */
export interface Limits {
  /** No call at all is made before this time. */
  pausedUntil: number;
  /** Endpoints whose allowance is used up, and when each is renewed. */
  heldUntil: Record<string, number>;
  /** Stands until a call succeeds. */
  blockage: Blockage | null;
}

export const NO_LIMITS: Limits = { pausedUntil: 0, heldUntil: {}, blockage: null };

export const HOME_ENDPOINT = 'home';

/** Why a call to `endpoint` must not be made now, if it must not. */
export function holdOn(limits: Limits, endpoint: string, now: number): NetworkFailure | null {
  const held = limits.heldUntil[endpoint] ?? 0;
  const until = Math.max(limits.pausedUntil, held);
  if (until <= now) return null;
  if (limits.pausedUntil > now && limits.blockage) return limits.blockage;
  const stopsFeed = endpoint === HOME_ENDPOINT || limits.pausedUntil >= held;
  return { kind: stopsFeed ? 'rateLimited' : 'endpointLimited', until };
}
