import { randomUUID } from 'node:crypto';
import { openDatabase } from '@/db/database';
import { FailureError } from '@/lib/failure';
import { createObservable } from '@/lib/observable';
import { DEFAULT_PREFERENCES } from '@/lib/preferences';
import { connect } from './connection';

export function memoryImages() {
  const files = new Map();
  return {
    files,
    write: async (key, bytes) => void files.set(key, bytes),
    read: async (key) => files.get(key) ?? null,
    uri: async (key) => (files.has(key) ? `memory:${key}` : null),
    remove: async (key) => void files.delete(key),
    removeAll: async () => files.clear(),
  };
}

const unreachable = () => Promise.reject(new FailureError({ kind: 'unreachable' }));

/** An `AccountContext` on real SQLite. Its session reaches nothing unless one is passed in. */
export async function openTestAccount({ connection = connect(), ...overrides } = {}) {
  const lifetime = new AbortController();
  const db = await openDatabase(connection);
  return {
    user: { id: '1', handle: 'reader', name: 'A Reader', avatarUrl: null },
    deviceId: randomUUID(),
    db,
    images: memoryImages(),
    messageImages: memoryImages(),
    session: {
      callBackend: unreachable,
      callNetwork: unreachable,
      scopes: () => [],
      config: () => ({
        webUrl: 'http://127.0.0.1',
        mediaUrl: 'http://127.0.0.1',
        dailyBudget: null,
      }),
    },
    now: () => Date.now(),
    newId: () => randomUUID(),
    online: createObservable(true),
    foreground: createObservable(true),
    preferences: createObservable(DEFAULT_PREFERENCES),
    signal: lifetime.signal,
    connection,
    async close() {
      lifetime.abort();
      await db.close();
    },
    ...overrides,
  };
}
