import { networkInterfaces } from 'node:os';
import { refuseToStart, startDemo } from './demo';
import { startExpo } from './expo';

function localAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found)
    throw new Error('This computer is on no network. Join one, or set HOST to its address.');
  return found.address;
}

async function main() {
  const given = process.env.HOST?.trim();
  const host = given && given !== '0.0.0.0' ? given : localAddress();
  const port = process.env.PORT?.trim() || '8789';
  const url = await startDemo({
    folder: 'demo-phone',
    env: { HOST: host, PORT: port, PUBLIC_URL: `http://${host}:${port}` },
    // Expo Go has a scheme of its own.
    settings: { extraReturnSchemes: ['exp'] },
  });
  console.log('Anyone on this network can use the test logins while this runs.');
  startExpo(process.argv.slice(2), {
    EXPO_PUBLIC_SERVER_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
}

main().catch(refuseToStart);
