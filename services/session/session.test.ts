import { DAY } from '@/lib/time';
import { serversForEachTest } from '@/test/support/device';

const servers = serversForEachTest();

const askNetwork = (device, call?) => device.context().session.callNetwork('/2/users/me', call);
const askBackend = (device) => device.context().session.callBackend('/api/read-later');
const refreshes = () =>
  servers.network.calls('token').filter(({ body }) => body.grant_type === 'refresh_token');

describe.each(['phone', 'web'])('on the %s', (client) => {
  const signedIn = () => servers.device(client).signIn();

  test('Case (Session): three calls get 401 together on two devices, and cause one refresh', async () => {
    const devices = [await signedIn(), await signedIn()];
    servers.network.expireTokens();
    servers.network.fail('token', { delay: 100, times: 1 });

    const replies = await Promise.all(
      devices.flatMap((device) => [1, 2, 3].map(() => askNetwork(device))),
    );

    expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(200));
    expect(refreshes()).toHaveLength(1);
    expect(devices.map((device) => device.status())).toEqual(['signedIn', 'signedIn']);
  });

  test.each([
    ['gets 503', { status: 503 }],
    ['times out', { status: 503, delay: 600 }],
    ['is rate-limited', { status: 429 }],
    ['is cut off', { drop: true }],
  ])(
    'Case (Session): a 401, then a refresh that %s, leaves the device signed in',
    async (_, fault) => {
      const device = await signedIn();
      servers.network.expireTokens();
      const lift = servers.network.fail('token', fault);
      servers.backend.settings.upstreamTimeoutMs = 200;

      await expect(askNetwork(device)).rejects.toThrow('unreachable');
      expect(device.status()).toBe('signedIn');

      lift();
      servers.backend.settings.upstreamTimeoutMs = 15_000;
      expect((await askNetwork(device)).status).toBe(200);
    },
  );

  test("a wrong client secret is the operator's fault, and signs nobody out", async () => {
    const device = await signedIn();
    servers.network.expireTokens();
    servers.backend.settings.network.clientSecret = 'mistyped';
    await expect(askNetwork(device)).rejects.toThrow('clientRefused');
    expect(device.status()).toBe('signedIn');
  });

  test('a 401 that outlasts one refresh loses the session', async () => {
    const device = await signedIn();
    servers.network.fail('me', { status: 401 });
    const outcomes = await Promise.allSettled([1, 2, 3].map(() => askNetwork(device)));
    expect(outcomes.map(({ reason }) => reason.message)).toEqual(Array(3).fill('signedOut'));
    expect(refreshes()).toHaveLength(1);
    expect(device.status()).toBe('lost');
  });

  test("another device's token that has also been refused is refreshed, not taken as the end", async () => {
    const [idle, busy] = [await signedIn(), await signedIn()];
    servers.network.expireTokens();
    await askNetwork(busy);
    servers.network.expireTokens();
    expect((await askNetwork(idle)).status).toBe(200);
  });

  test('revoking the app at the network ends every device, and a new sign-in revives none', async () => {
    const [mine, stolen] = [await signedIn(), await signedIn()];
    servers.network.revokeTokens();
    await expect(askNetwork(mine)).rejects.toThrow('signedOut');
    await mine.signIn();
    await expect(askBackend(stolen)).rejects.toThrow('signedOut');
  });

  test('a relaunch on the next day reaches the network and the backend at once', async () => {
    const device = await signedIn();
    servers.ahead = DAY;
    await device.launch();
    const replies = await Promise.all([askBackend(device), askNetwork(device), askBackend(device)]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(refreshes()).toHaveLength(1);
  });

  test('the backend stays reachable while the network is down', async () => {
    const device = await signedIn();
    servers.ahead = DAY;
    servers.network.fail('token', { status: 503 });
    expect((await askBackend(device)).status).toBe(200);
  });

  test("a proxy's 401 on the refresh is not a refusal", async () => {
    const device = await signedIn();
    device.link.fetch = async () => new Response('Sign in to this Wi-Fi', { status: 401 });
    await expect(askBackend(device)).rejects.toThrow('unreachable');
    expect(device.status()).toBe('signedIn');
  });

  test("the network's refusals arrive with their rate-limit headers", async () => {
    const device = await signedIn();
    servers.network.fail('me', { status: 429, resetAt: 1_900_000_000_000 });
    const reply = await askNetwork(device);
    expect([reply.status, reply.headers.get('x-rate-limit-reset')]).toEqual([429, '1900000000']);
  });

  test('each way of getting no answer has its own name', async () => {
    const device = await signedIn();
    servers.network.fail('me', { drop: true, times: 1 });
    await expect(askNetwork(device)).rejects.toThrow('unreachable');

    servers.network.fail('me', { delay: 500 });
    await expect(askNetwork(device, { timeoutMs: 20 })).rejects.toThrow('timeout');
    await expect(askNetwork(device, { signal: AbortSignal.timeout(20) })).rejects.toThrow(
      'cancelled',
    );

    device.link.online.set(false);
    device.link.fetch = jest.fn();
    await expect(askNetwork(device)).rejects.toThrow('offline');
    expect(device.link.fetch).not.toHaveBeenCalled();
  });
});

test("the backend's own 429 does not pass for the network's", async () => {
  const device = await servers.device('web').signIn();
  device.link.fetch = async () => Response.json({ error: 'tooManyRequests' }, { status: 429 });
  await expect(askNetwork(device)).rejects.toThrow('unreachable');
});
