import { FailureError } from '@/lib/failure';
import { openTestAccount } from './account';
import { standInForEachTest } from './standIn';

const SCOPES = ['dm.read', 'dm.write', 'bookmark.read'];

/** Gives each test a stand-in network, and an `account` that calls it directly as a phone does. */
export function accountOnNetwork(options = {}) {
  const x = standInForEachTest(options);
  const opened = [];

  x.open = async (login = x.network.logins.full, { scopes = SCOPES, ...overrides } = {}) => {
    const account = await openTestAccount({
      user: { id: login.id, handle: login.handle, name: login.name, avatarUrl: null },
      now: () => x.time,
      ...overrides,
    });
    account.session.scopes = () => scopes;
    account.session.callNetwork = async (path, call) => {
      if (!account.online.get()) throw new FailureError({ kind: 'offline' });
      const headers = { ...call.headers, authorization: `Bearer ${x.network.tokenFor(login)}` };
      return fetch(x.network.url + path, { ...call, headers }).catch(() => {
        throw new FailureError({ kind: 'unreachable' });
      });
    };
    opened.push(account);
    return account;
  };

  beforeEach(async () => void (x.account = await x.open()));
  afterEach(() => Promise.allSettled(opened.splice(0).map((account) => account.close())));
  return x;
}

/** The failure that a call ends in, or null if it succeeds. */
export const failureFrom = (call) =>
  call.then(
    () => null,
    (error) => error.failure ?? error,
  );
