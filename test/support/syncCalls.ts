import { randomUUID } from 'node:crypto';
import { startBackend } from './backend';

// The four routes, called without the app's sync engine.

/** Credentials for one new device of each user id, which a later process on `storage` accepts. */
export async function admitDevices(storage, userIds) {
  const backend = await startBackend({ storage });
  const all = [];
  for (const id of userIds) all.push(await backend.admitDevice(id));
  await backend.close();
  return all;
}

export const envelope = (id, overrides = {}) => ({
  id,
  updatedAt: 1,
  device: 'raw',
  deleted: false,
  mediaKeys: [],
  body: `The body of ${id}`,
  ...overrides,
});

const withStatus = async (reply) => ({ ...(await reply.json()), status: reply.status });

export const pushRaw = (session, records, rest = {}) =>
  session
    .callBackend('/sync/push', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ device: 'raw', batch: randomUUID(), records, ...rest }),
    })
    .then(withStatus);

export const pullRaw = (session, since = '') =>
  session.callBackend(`/sync/pull?since=${since}&device=raw`).then(withStatus);

export async function pullAll(session, since = '') {
  const page = await pullRaw(session, since);
  if (!page.more) return page;
  const rest = await pullAll(session, page.cursor);
  return { ...rest, records: [...page.records, ...rest.records] };
}

export const upload = async (session, key, body, headers = {}) =>
  (await session.callBackend(`/media/${key}`, { method: 'PUT', body, headers })).status;

/** The image as text, or the status if it is refused. */
export async function download(session, key) {
  const reply = await session.callBackend(`/media/${key}`);
  return reply.ok ? reply.text() : reply.status;
}
