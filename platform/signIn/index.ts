import { openAuthSessionAsync } from 'expo-web-browser';
import type { APP_RETURN } from '@/protocol/routes';
import { loadRequest, proofIn } from './request';
import type { SignInPage } from './types';

const OWN_ADDRESS: typeof APP_RETURN = 'tuckbird://signed-in';

export const signInPage: SignInPage = {
  async open(config, stateFor) {
    const { makeRedirectUri } = await import('expo-auth-session');
    // In Expo Go this is an `exp://` address instead.
    const returnTo = makeRedirectUri({ native: OWN_ADDRESS, path: 'signed-in' });
    const state = stateFor(returnTo);
    const { url, verifier } = await loadRequest(config, state);
    const result = await openAuthSessionAsync(url, returnTo);
    return result.type === 'success' ? proofIn(result.url, { state, verifier }) : null;
  },
  resume: () => undefined,
};
