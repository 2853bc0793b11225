import { resolve } from 'node:path';
import { refuseToStart, startDemo } from './demo';

async function main() {
  const { url } = await startDemo({ folder: 'demo', settings: { webRoot: resolve('dist/web') } });
  console.log(`
No X app is configured, so this is the demo: a stand-in network of invented people.
To connect to X, see docs/self-hosting.md.

Tuckbird is at ${url}`);
}

main().catch(refuseToStart);
