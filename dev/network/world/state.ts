import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { idAtTime } from '../../../lib/post/ids';
import type { State, World } from './types';

const FILE = 'network-1.bin';

export const emptyState = (): State => ({
  users: new Map(),
  posts: new Map(),
  media: new Map(),
  places: new Map(),
  messages: [],
  conversations: new Map(),
  tokens: new Map(),
  serial: 0,
});

export function loadState(folder: string): State | undefined {
  const file = join(folder, FILE);
  return existsSync(file) ? (deserialize(readFileSync(file)) as State) : undefined;
}

export function saveState(folder: string, world: World) {
  const file = join(folder, FILE);
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${file}.part`, serialize({ ...world, now: undefined }));
  renameSync(`${file}.part`, file);
}

/** An id that carries `time`, as X's do. Ids of one millisecond rise in the order made. */
export const newId = (world: World, time = world.now()) =>
  String(BigInt(idAtTime(time)) + BigInt(++world.serial % 2 ** 22));

export const idOf = (ref: string | { id: string }) => (typeof ref === 'string' ? ref : ref.id);
