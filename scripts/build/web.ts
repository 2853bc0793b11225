import { readFileSync } from 'node:fs';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';
import { divideEntry } from './entry';
import { expoExport } from './expo';
import { precompress } from './precompress';
import { digest, type Target } from './target';

async function buildServiceWorker(folder: string) {
  const files = globSync('**', { cwd: folder, ignore: ['metadata.json', '**/*.map'] }).sort();
  const entries = files.map((file) => ({
    url: `/${file}`,
    // A name that holds its own hash needs no revision, and is then taken from the HTTP cache.
    revision: /[0-9a-f]{32}/.test(file) ? null : digest(readFileSync(`${folder}/${file}`)),
  }));
  await build({
    entryPoints: ['web/serviceWorker.ts'],
    outfile: `${folder}/sw.js`,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(entries), 'process.env.NODE_ENV': '"production"' },
  });
}

export const web: Target = {
  name: 'web',
  sources: [
    '{app,assets,components,db,drizzle,hooks,lib,locales,platform,protocol,public,services,store,web}/**',
    '{index,runtime,background}*.ts',
    '{babel,metro,tailwind}.config.*',
    'app.json',
    'global.css',
  ],
  async build(folder) {
    expoExport(folder, ['--platform', 'web']);
    divideEntry(folder);
    await buildServiceWorker(folder);
    await precompress(folder);
  },
};
