import { createLimiter } from './api/limits';
import { serveApi } from './api/routes';
import { worldControls } from './controls';
import { createFaults, isApiCall } from './faults';
import { serveOAuth } from './oauth/routes';
import { CLIENT } from './oauth/tokens';
import { servePages } from './pages/routes';
import { servePictures } from './pictures/routes';
import type { RouteName } from './routeNames';
import { fillSampleWorld } from './sample';
import { addArrivals } from './sample/arrivals';
import { createServer } from './server';
import { watchTraffic } from './traffic';
import { createLogins, LOGINS } from './world/logins';
import { emptyState, idOf, loadState, saveState } from './world/state';
import type { UserRef, World } from './world/types';

export { LOGINS };

interface NetworkOptions {
  /** Loopback by default. */
  host?: string;
  /** A free port by default. */
  port?: number;
  /** The origin that clients reach, when that is not the one it listens on. */
  publicUrl?: string;
  /** Where posts and sign-ins outlast a restart. Without it they live in memory. */
  dataDir?: string;
  /** An empty world, the default, holds only the test logins. */
  world?: 'empty' | 'sample';
  seed?: number;
  /** Whether the sample world's people go on posting as the clock runs. True by default. */
  arrivals?: boolean;
  now?: () => number;
  /** Exact addresses, or a test for them. By default, any on loopback. */
  redirectUris?: string[] | ((uri: string) => boolean);
  /** X's limits for each 15 minutes. True by default. */
  rateLimits?: boolean;
  /** Whether the home timeline stops at 3,200 posts or 7 days. True by default. */
  limitedReach?: boolean;
}

const onLoopback = (uri: string) => /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?\//.test(uri);

/** Starts a stand-in for X, with its API, sign-in page and pictures on one origin. */
export async function startNetwork(options: NetworkOptions = {}) {
  const { host = '127.0.0.1', port = 0, dataDir, now = () => Date.now(), seed = 1 } = options;
  const { redirectUris = onLoopback, rateLimits = true, limitedReach = true } = options;

  const saved = dataDir ? loadState(dataDir) : undefined;
  const world: World = { ...(saved ?? emptyState()), now, limitedReach, url: '' };
  if (!saved) createLogins(world);
  if (!saved && options.world === 'sample') fillSampleWorld(world, seed);
  const save = () => dataDir && saveState(dataDir, world);
  save();

  const app = await createServer();
  const faults = createFaults();
  const limiter = createLimiter(now, rateLimits);
  const log = watchTraffic(app, world, faults);
  if (options.arrivals ?? true) {
    app.addHook('onRequest', (_request, _reply, done) => {
      if (addArrivals(world, seed) > 0) save();
      done();
    });
  }
  app.addHook('onSend', (request, _reply, _payload, done) => {
    if (request.method !== 'GET') save();
    done();
  });
  serveOAuth(app, world, (uri) =>
    typeof redirectUris === 'function' ? redirectUris(uri) : redirectUris.includes(uri),
  );
  serveApi(app, world, limiter);
  servePictures(app, world);
  servePages(app, world);

  const address = await app.listen({ host, port });
  world.url = options.publicUrl ?? address;

  return {
    url: world.url,
    /** The settings that point the backend here. */
    env: {
      X_CLIENT_ID: CLIENT.id,
      X_CLIENT_SECRET: CLIENT.secret,
      X_API_URL: world.url,
      X_WEB_URL: world.url,
      X_MEDIA_URL: world.url,
    },
    ...worldControls(world),

    /** Answers the sign-in page without a browser, and returns where it redirects. Null cancels. */
    async authorize(url: string, login: UserRef | null = LOGINS.full.handle) {
      const payload = login ? { login: idOf(login) } : {};
      const { headers, body } = await app.inject({ method: 'POST', url, payload });
      if (!headers.location) throw new Error(`Sign-in was refused: ${body.split('</h1>').at(-1)}`);
      return headers.location;
    },

    fail: faults.add,
    clearFaults: faults.clear,
    liftRateLimits: limiter.lift,

    /** Every request, oldest first: pictures and sign-in too. */
    log,
    /** The calls to one route, or else all that need a user's token. */
    calls: (route?: RouteName) =>
      log.filter((call) => (route ? call.route === route : isApiCall(call))),
    clearCalls: () => void log.splice(0),

    async close() {
      await app.close();
      save();
    },
  };
}
