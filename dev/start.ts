import { resolve } from 'node:path';
import { refuseToStart, startDemo } from './demo';

console.log(`
No X app is configured, so this is the demo: a stand-in network of invented people.
To connect to X, see docs/self-hosting.md.`);

startDemo({ folder: 'demo', settings: { webRoot: resolve('dist/web') } }).catch(refuseToStart);
