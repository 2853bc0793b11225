import { loadRequest, proofIn } from './request';
import type { SignInPage } from './types';

const PENDING = 'signIn';

/** A full-page redirect, since a popup loses its opener on a page that isolates itself. */
export const signInPage: SignInPage = {
  async open(config, stateFor) {
    const state = stateFor(location.origin);
    const { url, verifier } = await loadRequest(config, state);
    sessionStorage.setItem(PENDING, JSON.stringify({ state, verifier }));
    location.assign(url);
    // This page goes on only if Back restores it.
    await new Promise((resolve) => addEventListener('pageshow', resolve, { once: true }));
    sessionStorage.removeItem(PENDING);
    return null;
  },
  resume() {
    const pending = sessionStorage.getItem(PENDING);
    if (!pending) return undefined;
    sessionStorage.removeItem(PENDING);
    const returned = location.href;
    history.replaceState(null, '', location.pathname);
    return proofIn(returned, JSON.parse(pending) as { state: string; verifier: string });
  },
};
