import { FailureError, failureOf } from '@/lib/failure';
import { createObservable } from '@/lib/observable';
import type { Proof } from '@/platform/signIn/types';
import { packState } from '@/protocol/auth';
import { exchangeCode, fetchConfig } from '../session/auth';
import type { Credentials } from '../session/session';
import { rememberAccount } from './remembered';
import type { Device, SignInAttempt } from './types';

/** `start` and `resume` return the new, remembered credentials, or null when there are none. */
export function createSignIn(device: Device, settleSignOuts: () => Promise<void>) {
  const { link, signInPage, newId } = device;
  const attempt = createObservable<SignInAttempt>({ status: 'none' });

  async function complete(prove: () => Promise<Proof | null>): Promise<Credentials | null> {
    if (attempt.get().status === 'pending') return null;
    attempt.set({ status: 'pending' });
    try {
      const proof = await prove();
      if (!proof) throw new FailureError({ kind: 'signInCancelled' });
      // A browser has one cookie: a sign-out still owed would end the new session instead.
      await settleSignOuts();
      const credentials = await exchangeCode(link, proof);
      await rememberAccount(device, credentials);
      attempt.set({ status: 'none' });
      return credentials;
    } catch (error) {
      attempt.set({ status: 'failed', failure: failureOf(error) });
      return null;
    }
  }

  return {
    attempt,
    start: () =>
      complete(async () =>
        signInPage.open(await fetchConfig(link), (returnTo) => packState(newId(), returnTo)),
      ),
    async resume() {
      const proof = signInPage.resume();
      return proof === undefined ? null : complete(async () => proof);
    },
  };
}
