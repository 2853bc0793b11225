import type { Config } from '@/protocol/auth';

/** A PKCE request. The network redirects to the backend, which forwards to the app. */
export async function loadRequest(
  { clientId, redirectUri, scopes, webUrl }: Config,
  state: string,
) {
  const { AuthRequest } = await import('expo-auth-session');
  const request = new AuthRequest({ clientId, redirectUri, scopes, state, usePKCE: true });
  const url = await request.makeAuthUrlAsync({
    authorizationEndpoint: `${webUrl}/i/oauth2/authorize`,
  });
  return { url, verifier: request.codeVerifier ?? '' };
}

/** A code counts only beside the state that this device sent. */
export function proofIn(
  returned: string,
  { state, verifier }: { state: string; verifier: string },
) {
  const query = new URL(returned).searchParams;
  const code = query.get('code');
  return code && query.get('state') === state ? { code, verifier } : null;
}
