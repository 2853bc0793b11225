import proxy from '@fastify/http-proxy';
import Fastify from 'fastify';
import { refuseToStart, startDemo } from './demo';
import { startExpo } from './expo';

const BACKEND_PATHS = ['/api', '/auth', '/health', '/media', '/sync'];
const HOST = '127.0.0.1';

/** The web app finds its backend at its own origin, so one port fronts both it and Metro. */
async function main() {
  const port = Number(process.env.PORT) || 8791;
  const [backendPort, metroPort] = [String(port + 1), String(port + 2)];
  await startDemo({
    folder: 'demo-dev',
    env: { HOST, PORT: backendPort, PUBLIC_URL: `http://${HOST}:${port}` },
  });

  const front = Fastify({ forceCloseConnections: true });
  for (const prefix of BACKEND_PATHS) {
    await front.register(proxy, {
      upstream: `http://${HOST}:${backendPort}`,
      prefix,
      rewritePrefix: prefix,
    });
  }
  await front.register(proxy, { upstream: `http://localhost:${metroPort}`, websocket: true });
  // A service worker would go on serving the code from before each edit.
  front.get('/register.js', (_request, reply) => reply.type('text/javascript').send(''));
  await front.listen({ host: HOST, port });
  process.once('SIGTERM', () => void front.close());

  console.log('Open the first address above. The one that Expo prints has no backend.');
  startExpo(['--localhost', '--port', metroPort], {});
}

main().catch(refuseToStart);
