/** The backend's paths. None may start like one of the app's own links. */
export const ROUTES = {
  health: '/health',
  config: '/api/config',
  callback: '/auth/callback',
  signIn: '/auth/sign-in',
  refresh: '/auth/refresh',
  signOut: '/auth/sign-out',
  /** `DELETE` erases the session's account. */
  account: '/api/account',
  /** Followed by the network's own path. */
  passThrough: '/api/network',
  readLater: '/api/read-later',
  pull: '/sync/pull',
  push: '/sync/push',
  /** Followed by an image's key. */
  media: '/media',
} as const;

/** Marks a pass-through reply as the network's own, and names the token that the call carried. */
export const GENERATION_HEADER = 'x-grant-generation';

/** Where the sign-in page sends a phone back to. */
export const APP_RETURN = 'tuckbird://signed-in';
