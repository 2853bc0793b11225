import {
  accessSync,
  constants,
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { newToken } from './crypto';

/** Prepares the data folder, and returns the given secret or the one generated into it. */
export function loadSecret(dataDir: string, given: string | undefined): string {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (cause) {
    throw new Error(`DATA_DIR (${dataDir}) is not a folder that can be written to`, { cause });
  }
  if (given) return given;

  const path = join(dataDir, 'secret');
  if (!existsSync(path)) generate(path);
  return readFileSync(path, 'utf8').trim();
}

/** Linking never overwrites, so processes that start together agree on one whole secret. */
function generate(path: string) {
  const draft = `${path}.${newToken()}`;
  writeFileSync(draft, newToken(), { mode: 0o600, flush: true });
  try {
    linkSync(draft, path);
  } catch (cause) {
    if (!existsSync(path)) throw new Error('SERVER_SECRET could not be generated', { cause });
  } finally {
    rmSync(draft);
  }
}
