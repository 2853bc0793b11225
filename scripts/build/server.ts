import { build } from 'esbuild';
import type { Target } from './target';

export const server: Target = {
  name: 'server',
  sources: ['server', 'protocol'],
  async build(outdir) {
    await build({
      entryPoints: ['server/main.ts'],
      outdir,
      bundle: true,
      // Native addons cannot be bundled. With the rest inside, a server needs no other package.
      external: ['libsql', 'pg-native'],
      platform: 'node',
      target: 'node20',
      sourcemap: true,
    });
  },
};
