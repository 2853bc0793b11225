import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';

export interface Target {
  /** Its folder in `dist/`. */
  name: string;
  /** Globs of everything that it is made from. */
  sources: string[];
  build(folder: string): Promise<void>;
}

const SHARED_SOURCES = ['package-lock.json', 'patches', 'tsconfig.json', 'scripts/build'];

export const digest = (bytes: string | Buffer) => createHash('sha1').update(bytes).digest('hex');

/** By content, because a checkout or a rebase changes the times of files that it leaves the same. */
function fingerprint(sources: string[]): string {
  const files = globSync([...sources, ...SHARED_SOURCES], { ignore: ['**/*.test.*'] }).sort();
  return digest(files.map((file) => `${file} ${digest(readFileSync(file))}`).join('\n'));
}

/** Builds beside the last build and then replaces it, so a failure leaves a working app. */
export async function buildIfStale({ name, sources, build }: Target): Promise<void> {
  const folder = `dist/${name}`;
  const staging = `dist/.${name}`;
  const stamp = `dist/.${name}.fingerprint`;
  const current = fingerprint(sources);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  console.log(`Building ${folder}…`);
  rmSync(staging, { recursive: true, force: true });
  await build(staging);
  rmSync(folder, { recursive: true, force: true });
  renameSync(staging, folder);
  writeFileSync(stamp, current);
}
