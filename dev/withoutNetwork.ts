import { admit } from '@/server/auth/signIn';
import type { Backend } from '@/server/backend';

/** `fetch` refuses this port without connecting. */
const NOWHERE = 'http://127.0.0.1:9';

/** The settings of a backend that can reach no network. */
export const WITHOUT_NETWORK = {
  PORT: '0',
  ALLOWED_USERS: '*',
  X_CLIENT_ID: 'test',
  X_API_URL: NOWHERE,
  X_WEB_URL: NOWHERE,
  X_MEDIA_URL: NOWHERE,
};

/** Credentials for a new device of any user id, made without the network. */
export const admitDevice = (backend: Backend, id: string) =>
  admit(
    backend,
    { id, handle: `user${id}`, name: `User ${id}`, avatarUrl: null },
    { access_token: 'unused', refresh_token: 'unused', expires_in: 7200 },
    'phone',
  );
