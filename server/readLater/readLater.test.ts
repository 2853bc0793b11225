import { READ_LATER_TOKEN as token, startReadLater } from '@/dev/readLater';
import { postJson } from '@/services/session/auth';
import { startBackend } from '@/test/support/backend';

const url = 'https://example.com/essay?a=1&b="2"';
let service, backend, session;

beforeEach(async () => {
  service = await startReadLater();
  backend = await startBackend({ env: { READ_LATER_ALLOWED_ADDRESSES: '127.0.0.1' } });
  session = await backend.openSession('1');
});
afterEach(() => Promise.all([service.close(), backend.close()]));

async function ask(path, call?, as = session) {
  const reply = await as.callBackend(`/api/read-later${path}`, call);
  return reply.status === 204 ? 'saved' : reply.json();
}
const connect = (form?) =>
  ask('', postJson({ kind: 'readeck', address: service.url, token, ...form }));
const connected = async (form?) => (await connect(form)).accounts[0].handle;
const save = (handle, as?) => ask(`/${handle}/links`, postJson({ url }), as);

test.each([
  ['readeck', '', { kind: 'readeck' }, { url }],
  ['karakeep', '', { kind: 'karakeep' }, { url, type: 'link' }],
  ['linkding', '', { kind: 'linkding' }, { url, unread: true }],
  ['instapaper', '/api/2/bookmarks', { kind: 'other' }, { url }],
  ['raindrop', '/rest/v1/raindrop', { kind: 'other', field: 'link' }, { link: url }],
  ['readwise', '/api/v3/save/', { kind: 'other', scheme: 'Token' }, { url }],
])('a link reaches %s, and connecting saves nothing', async (name, path, form, body) => {
  const handle = await connected({ ...form, address: service.url + path });
  expect(await save(handle)).toBe('saved');
  expect(service.saved).toEqual([{ service: name, body }]);
});

test.each(['/', '/api', '/api/bookmarks/', '/bookmarks/unread?page=2#top', ' \n'])(
  'an address pasted with %j after it, and a token with its scheme, connect',
  async (extra) => {
    const handle = await connected({
      address: ` ${service.url.toUpperCase()}${extra}`,
      token: ` Bearer ${token}\r\n`,
    });
    expect(await save(handle)).toBe('saved');
  },
);

test.each([
  ['address', ''],
  ['address', 'ftp://127.0.0.1'],
  ['address', 'http://me:secret@127.0.0.1'],
  ['address', 'http://127.0.0.1:99999'],
  ['token', 'two\r\nlines'],
  ['scheme', 'two words'],
])('the %s %j is refused by name', async (name, value) => {
  expect((await connect({ [name]: value })).fields).toContain(name);
  expect(service.calls).toEqual([]);
});

test('a wrong token, a wrong endpoint and a plain web page are not kept', async () => {
  const other = (path) => ({ kind: 'other', address: service.url + path });
  expect(await connect({ token: 'wrong' })).toEqual({ error: 'serviceTokenRefused' });
  expect(await connect({ ...other('/api/2/bookmarks'), token: 'wrong' })).toEqual({
    error: 'serviceTokenRefused',
  });
  expect(await connect(other('/nothing'))).toEqual({ error: 'serviceNotFound' });
  service.failNext({ status: 200, headers: { 'content-type': 'text/html' } });
  expect(await connect()).toEqual({ error: 'serviceNotFound' });
  expect(await ask('')).toEqual({ accounts: [] });
});

test.each([
  [401, 'serviceTokenRefused'],
  [422, 'linkRefused'],
  [429, 'serviceBusy'],
  [503, 'serviceUnreachable'],
])('a %i is reported as %s, and the link can be retried', async (status, error) => {
  const handle = await connected();
  service.failNext({ status });
  expect(await save(handle)).toEqual({ error });
  expect(await save(handle)).toBe('saved');
});

test('a private address is refused unless the operator allows it, by number or by name', async () => {
  const handle = await connected();
  service.calls.length = 0;
  backend.settings.readLaterAllowed = [];

  expect(await save(handle)).toEqual({ error: 'servicePrivate' });
  expect(await connect()).toEqual({ error: 'servicePrivate' });
  expect(await connect({ address: service.url.replace('127.0.0.1', 'localhost') })).toEqual({
    error: 'servicePrivate',
  });
  expect(service.calls).toEqual([]);
});

test('a redirect is not followed', async () => {
  const handle = await connected();
  service.failNext({ status: 307, headers: { location: `${service.url}/api/v1/bookmarks` } });
  expect(await save(handle)).toEqual({ error: 'serviceRedirected' });
  expect(service.saved).toEqual([]);
});

test('the token is stored encrypted and never sent back', async () => {
  const reply = await connect();
  const rows = await backend.store.selectFrom('read_later_accounts').selectAll().execute();
  expect(rows).toHaveLength(1);
  expect(JSON.stringify([reply, rows])).not.toContain(token);
});

test("one user cannot see, use or remove another's account", async () => {
  const handle = await connected();
  const stranger = await backend.openSession('2');
  expect(await ask('', {}, stranger)).toEqual({ accounts: [] });
  expect(await save(handle, stranger)).toEqual({ error: 'serviceRemoved' });
  await ask(`/${handle}`, { method: 'DELETE' }, stranger);
  expect(await save(handle)).toBe('saved');

  expect(await ask(`/${handle}`, { method: 'DELETE' })).toEqual({ accounts: [] });
});

test('the 21st account is refused, while one of the 20 can still be connected again', async () => {
  const numbered = (n) =>
    connect({ kind: 'other', address: `${service.url}/api/2/bookmarks?folder=${n}` });
  for (let n = 1; n <= 20; n += 1) await numbered(n);
  expect(await numbered(21)).toEqual({ error: 'tooManyServices' });
  expect((await numbered(7)).accounts).toHaveLength(20);
});
