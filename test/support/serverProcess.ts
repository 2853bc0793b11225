import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { WITHOUT_NETWORK } from '@/dev/withoutNetwork';

export const buildServer = () => void execFileSync('npm', ['run', '--silent', 'build', 'server']);

/** The `tuckbird` command in a process of its own. `url` is undefined when it did not start. */
export async function spawnServer(storage, env = {}) {
  const child = spawn(process.execPath, [resolve('bin/tuckbird.js')], {
    // Away from the checkout, where a developer's own .env may be.
    cwd: storage.dataDir,
    env: { ...WITHOUT_NETWORK, ...storage.env, ...env },
  });
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));
  const exited = once(child, 'close').then(([code]) => ({ code, errors }));
  const announced = new Promise((found) =>
    child.stdout.on('data', function seek(text) {
      const address = /Tuckbird is at ([^"]+)/.exec(text)?.[1];
      if (!address) return;
      child.stdout.off('data', seek).resume();
      found(address);
    }),
  );
  return {
    url: await Promise.race([announced, exited.then(() => undefined)]),
    pid: child.pid,
    exited,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
