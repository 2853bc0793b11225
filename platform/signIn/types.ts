import type { Config } from '@/protocol/auth';

/** What the backend needs to finish a sign-in. */
export interface Proof {
  code: string;
  verifier: string;
}

/** Makes the OAuth `state` for a sign-in that comes back to this address. */
export type StateFor = (returnTo: string) => string;

/** The network's sign-in page. Null means that the user came back without granting access. */
export interface SignInPage {
  open(config: Config, stateFor: StateFor): Promise<Proof | null>;
  /** The end of a sign-in that took the whole page away, or undefined when none did. */
  resume(): Proof | null | undefined;
}
