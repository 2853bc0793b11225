// Saves what this release stores, for later releases to open. See docs/development.md.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { markStored } from '@/db/diary/images';
import { indexStep } from '@/db/diary/searchIndex';
import { findPost } from '@/db/posts';
import { readingPlace } from '@/db/timeline/place';
import { READ_LATER_TOKEN, startReadLater } from '@/dev/readLater';
import { version } from '@/package.json';
import { addByHand } from '@/services/collections/membership';
import { deleteAnnotation, savePhoto } from '@/services/diary/annotations';
import { deleteEntry } from '@/services/diary/archive';
import { keepDraft } from '@/services/diary/drafts';
import { loadThread } from '@/services/discussion/thread';
import { refreshMessages } from '@/services/messages/refresh';
import { enqueueDraft, saveDraft } from '@/services/outbox/drafts';
import { loadProfile } from '@/services/profiles/load';
import { toggleReaction } from '@/services/reactions/toggle';
import { connectAccount } from '@/services/readLater/readLater';
import { syncNow } from '@/services/sync/sync';
import { refreshFeed } from '@/services/timeline/refresh';
import { exportDiary } from '@/services/transfer/export/exportDiary';
import { collect } from '../support/collections';
import { connect } from '../support/connection';
import { createDevice } from '../support/device';
import { written } from '../support/outbox';
import { RELEASES_FOLDER, deviceMigrationHashes } from '../support/releases';
import { startServers } from '../support/servers';
import { createStorage } from '../support/stores';
import { envelopesOf, keep, liveRowsOf, rowsOf, write } from '../support/sync';
import { memoryFolder } from '../support/transfer';

async function fill(context, network) {
  const raku = network.addPost({ author: 'ben', text: 'Raku day', video: true });
  const kiln = network.addPost({
    author: 'ada',
    text: 'Cone 10 #kiln with @ben https://example.com/glaze',
    photos: 1,
    quote: raku,
  });
  const gone = network.addPost({ author: 'ben', text: 'صباح الخير', replyTo: kiln });
  network.addMessage({ from: 'ada', text: 'Is the kiln free?' });
  await refreshFeed(context, { feed: 'home' });
  await refreshMessages(context);
  await loadProfile(context, { handle: 'ada', wanted: 5 });
  await loadThread(context, { id: kiln.id });
  const cached = ({ id }) => context.db.read((reader) => findPost(reader, id));

  const post = await keep(context, await cached(kiln), 'Été, 東京 & "more"\n🦀', 'A mistake');
  const mistake = (await liveRowsOf(context, 'annotation')).find((n) => n.body === 'A mistake');
  await deleteAnnotation(context, mistake.id);
  await savePhoto(context, { postId: post.id, bytes: Buffer.from('A test tile') });
  await deleteEntry(context, (await keep(context, await cached(gone))).id);
  await collect(context, ['raku'], { name: 'Pottery', excludedTerms: ['sale'] });
  const collectionId = await collect(context, [], { name: 'To read', type: 'manual' });
  await addByHand(context, { collectionId, postId: post.id });
  await toggleReaction(context, { post, kind: 'like' });

  const keys = (await rowsOf(context, 'entry')).flatMap((row) => row.pictures.map((p) => p.key));
  for (const key of keys) await context.images.write(key, Buffer.from(`Picture ${key}`));
  await context.db.write(async (tx) => {
    await markStored(tx, keys);
    await readingPlace('home').write(tx, { id: raku.id, offset: 12, at: context.now() });
    await indexStep(tx);
  });
  return post;
}

/** What only this device has. */
async function leaveUnsent(context, post) {
  await write(context, post, 'Not sent yet');
  await keepDraft(context, { postId: post.id, annotationId: '', body: 'Half a note' });
  await saveDraft(context, written(context, 'Half a post'));
  await enqueueDraft(context, written(context, 'A queued reply', { replyToId: post.id }));
}

async function dump(path) {
  const { query } = connect(path);
  const all = async (sql) => (await query(sql, [])).flat();
  const lines = [`PRAGMA user_version = ${await all('PRAGMA user_version')}`];
  lines.push(...(await all(`select sql from sqlite_schema where name not like 'sqlite_%'`)));
  for (const table of await all(`select name from sqlite_schema where type = 'table'`)) {
    const cells = await all(`select 'quote("' || name || '")' from pragma_table_info('${table}')`);
    const rows = await query(`select ${cells} from ${table}`, []);
    if (table === 'sqlite_sequence') lines.push('DELETE FROM sqlite_sequence');
    lines.push(...rows.map((row) => `INSERT INTO ${table} VALUES (${row})`));
  }
  return lines.map((line) => `${line};\n`).join('');
}

async function main() {
  const folder = join(RELEASES_FOLDER, version);
  // It fails for a version that is already recorded.
  mkdirSync(folder);
  const save = (name, content) => writeFileSync(join(folder, name), content);
  const saveJson = (name, value) => save(name, `${JSON.stringify(value, null, 2)}\n`);

  const storage = await createStorage();
  const { network, backend, close } = await startServers({ backend: { storage } });
  const service = await startReadLater();
  const device = await createDevice(network, backend).signIn();
  const context = device.context();
  const post = await fill(context, network);
  const form = { kind: 'readeck', address: service.url, token: READ_LATER_TOKEN };
  await connectAccount(context, { secrets: device.secrets, form });
  await syncNow(context);
  saveJson('envelopes.json', await envelopesOf(context));
  const exported = memoryFolder();
  await exportDiary(context, { folder: exported });
  save('export.zip', exported.file.bytes);

  await leaveUnsent(context, post);
  save('device.sql', await dump(join(device.folder, `account-${context.user.id}.db`)));
  save('server.sql', await dump(storage.database));
  saveJson('rest.json', {
    at: Date.now(),
    userId: context.user.id,
    migrations: deviceMigrationHashes(),
    keychain: Object.fromEntries(device.stored),
    images: Object.fromEntries([...context.images.files].map(([key, bytes]) => [key, `${bytes}`])),
  });
  await Promise.all([service.close(), close()]);
  await storage.remove();
}

void main();
