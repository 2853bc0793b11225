import { startNetwork } from '../../dev/network';

/** Gives each test a stand-in network with a clock of its own, and plain HTTP calls to it. */
export function standInForEachTest(options = {}) {
  const x = {
    network: undefined,
    time: 0,
    me: '',
    async send(method, path, body = undefined, login = undefined) {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(x.network.url + path, {
        method,
        headers: {
          authorization: `Bearer ${x.network.tokenFor(login)}`,
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const json = await response.json();
      return { ...json, json, status: response.status, headers: response.headers };
    },
    get: (path, query = {}, login = undefined) =>
      x.send('GET', `${path}?${new URLSearchParams(query)}`, undefined, login),
    home: (query = {}) => x.get(`/2/users/${x.me}/timelines/reverse_chronological`, query),
  };

  beforeEach(async () => {
    x.time = Date.parse('2027-01-07T12:00:00Z');
    x.network = await startNetwork({ now: () => x.time, ...options });
    x.me = x.network.logins.full.id;
  });
  afterEach(() => x.network.close());
  return x;
}

export const textsOf = ({ data = [] }) => data.map((item) => item.text);
