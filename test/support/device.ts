import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { createObservable } from '@/lib/observable';
import { DEFAULT_PREFERENCES } from '@/lib/preferences';
import { APP_RETURN } from '@/protocol/routes';
import { createAccounts } from '@/services/accounts/accounts';
import { memoryImages } from './account';
import { linkTo } from './backend';
import { connect } from './connection';
import { startServers } from './servers';

/** Walks the stand-in's sign-in page and the backend's callback. A null login cancels. */
export async function prove(network, config, state, login) {
  const verifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: config.clientId,
    redirect_uri: config.redirectUri,
    scope: config.scopes.join(' '),
    state,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const callback = await network.authorize(`${config.webUrl}/i/oauth2/authorize?${query}`, login);
  const { headers } = await fetch(callback, { redirect: 'manual' });
  const code = new URL(headers.get('location')).searchParams.get('code');
  return code ? { code, verifier } : null;
}

function fetchWithCookies() {
  let cookie = '';
  return async (url, init) => {
    const reply = await fetch(url, { ...init, headers: { ...init.headers, cookie } });
    cookie = reply.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    return reply;
  };
}

/** A phone or a browser under the real `Accounts`. What it stores outlasts each `launch`. */
export function createDevice(network, backend, client = 'phone') {
  const folder = mkdtempSync(join(backend.settings.dataDir, 'device-'));
  const stored = new Map();
  const images = {};
  let login;
  const device = {
    folder,
    stored,
    link: linkTo(backend.url, { client, fetch: fetchWithCookies() }),
    now: () => Date.now(),
    newId: () => randomUUID(),
    foreground: createObservable(true),
    preferences: createObservable(DEFAULT_PREFERENCES),
    secrets: {
      read: async (name) => stored.get(name) ?? null,
      write: async (name, value) => void stored.set(name, value),
      remove: async (name) => void stored.delete(name),
    },
    signInPage: {
      open: (config, stateFor) => prove(network, config, stateFor(APP_RETURN), login),
      resume: () => undefined,
    },
    storageLock: { claim: async () => {}, restartAfter: async () => {} },
    openConnection: async (name) => connect(join(folder, name)),
    async deleteDatabase(name) {
      for (const end of ['', '-wal', '-shm']) rmSync(join(folder, name + end), { force: true });
    },
    clearLeftovers: async () => {},
    openImageStore: (id) => (images[id] ??= memoryImages()),

    accounts: undefined,
    status: () => device.accounts.state.get().status,
    context: () => device.accounts.state.get().context,
    async launch() {
      device.accounts = createAccounts(device);
      await device.accounts.restore();
    },
    async signIn(handle = 'wren') {
      login = handle;
      if (!device.accounts) await device.launch();
      await device.accounts.signIn();
      return device;
    },
  };
  return device;
}

/** Gives each test a stand-in network and the real backend, on one clock that it may move. */
export function serversForEachTest(options = {}) {
  const servers = {
    network: undefined,
    backend: undefined,
    ahead: 0,
    device: (client) => createDevice(servers.network, servers.backend, client),
  };
  beforeEach(async () => {
    servers.ahead = 0;
    const now = () => Date.now() + servers.ahead;
    Object.assign(servers, await startServers({ network: { now }, backend: { ...options, now } }));
  });
  afterEach(() => servers.close());
  return servers;
}
