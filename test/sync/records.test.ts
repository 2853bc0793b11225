import { countUnsent } from '@/db/sync/unsent';
import { DAY, HOUR } from '@/lib/time';
import { deleteAnnotation } from '@/services/diary/annotations';
import { archivePost, deleteEntry, undoArchive } from '@/services/diary/archive';
import { saveCollection } from '@/services/collections/save';
import { newEntry } from '@/services/diary/newEntry';
import { toEnvelope } from '@/services/sync/envelopes';
import { makePost } from '../support/posts';
import { pushRaw } from '../support/syncCalls';
import {
  diaryOf,
  envelopesOf,
  keep,
  liveRowsOf,
  rowsOf,
  smartSettings,
  sync,
  syncWorldForEachTest,
  write,
} from '../support/sync';

const test = syncWorldForEachTest();

const rename = (device, id, name) =>
  saveCollection(device, { id, settings: { ...smartSettings('kiln'), name } });
const namesOn = async (device) => (await liveRowsOf(device, 'collection')).map((row) => row.name);
const firstNote = async (device) => (await liveRowsOf(device, 'annotation'))[0];

describe('envelopes', () => {
  test('an edit carries along the fields that a newer release wrote', async ({ phone, tablet }) => {
    const post = await keep(phone, 'Kiln');
    const [envelope] = await envelopesOf(phone);
    const body = JSON.parse(envelope.body);
    body.fields.mood = 'calm';
    body.fields.postSnapshot.author.badge = 'gold';
    await pushRaw(phone.session, [{ ...envelope, body: JSON.stringify(body) }]);

    await sync(tablet);
    await deleteEntry(tablet, post.id);
    await sync(tablet, phone);

    const [{ deleted, body: after }] = await envelopesOf(phone);
    expect([deleted, JSON.parse(after)]).toEqual([true, body]);
  });

  test('records that this release cannot read are kept, and refill a restored server', async ({
    world,
    phone,
    tablet,
  }) => {
    const backup = await world.backUp();
    const bodies = ['{"version":1,"kind":"poll","fields":{}}', '{"version":2}', 'sealed'];
    const unknown = bodies.map((body, index) => ({
      id: `future:${index}`,
      updatedAt: 5,
      device: 'watch',
      deleted: false,
      mediaKeys: ['chart'],
      body,
    }));
    await pushRaw(phone.session, unknown);
    await sync(phone);
    await world.restore(backup);
    await sync(phone, tablet);
    expect(await envelopesOf(tablet)).toEqual(unknown);
  });

  test('any text arrives as it was written', async ({ phone, tablet }) => {
    const note = 'صباح الخير 東京 👨‍👩‍👧 "quoted" \\ <b>\n\n\tend\u2028$1';
    await keep(phone, note, note);
    await keep(phone, '"postSnapshot":{}}}', '"postSnapshot":0}}');
    await sync(phone, tablet);
    expect(await diaryOf(tablet)).toEqual({
      [note]: [note],
      '"postSnapshot":{}}}': ['"postSnapshot":0}}'],
    });
  });

  test('an entry is read however its JSON is laid out', async ({ phone, tablet }) => {
    const layouts = [
      (body) => JSON.stringify(body),
      (body) => JSON.stringify(body, null, 2),
      ({ fields, ...rest }) => JSON.stringify({ fields, ...rest }),
      (body) => JSON.stringify({ ...body, fields: { postSnapshot: null, ...body.fields } }),
      (body) => JSON.stringify({ ...body, earlier: { postSnapshot: makePost() } }),
      (body) => JSON.stringify({ earlier: { postSnapshot: makePost() }, ...body }),
    ];
    const entries = layouts.map((_, n) => newEntry(phone, makePost({ text: `Kiln ${n}` }), 'kept'));
    await pushRaw(
      phone.session,
      entries.map((row, n) => {
        const envelope = toEnvelope({ kind: 'entry', row });
        return { ...envelope, body: layouts[n](JSON.parse(envelope.body)) };
      }),
    );
    await sync(tablet);
    const snapshots = (rows) => rows.map((row) => row.postSnapshot);
    expect(snapshots(await rowsOf(tablet, 'entry'))).toEqual(snapshots(entries));
  });

  test('an entry whose quoted post is malformed is kept aside', async ({ phone, tablet }) => {
    const row = newEntry(phone, makePost({ quoted: makePost({ likeCount: 'many' }) }), 'kept');
    await pushRaw(phone.session, [toEnvelope({ kind: 'entry', row })]);
    await sync(tablet);
    expect(await rowsOf(tablet, 'entry')).toEqual([]);
    expect(await rowsOf(tablet, 'foreign')).toMatchObject([{ id: row.id }]);
  });
});

describe('stamps', () => {
  test('Case (Sync): a phone one day fast writes v1, a tablet then writes v2, and both end on v2', async ({
    phone,
    tablet,
  }) => {
    phone.skew = DAY;
    const id = await rename(phone, undefined, 'v1');
    await sync(phone, tablet);
    await rename(tablet, id, 'v2');
    await sync(tablet, phone);
    expect([await namesOn(phone), await namesOn(tablet)]).toEqual([['v2'], ['v2']]);
  });

  test('the later of two concurrent edits wins, whichever is pushed last', async ({
    world,
    phone,
    tablet,
  }) => {
    await rename(tablet, 'shared', 'Earlier');
    await world.pass(HOUR);
    await rename(phone, 'shared', 'Later');
    await sync(phone, tablet, phone);
    expect([await namesOn(phone), await namesOn(tablet)]).toEqual([['Later'], ['Later']]);
  });

  test('the device id breaks a tie', async ({ phone, tablet }) => {
    await rename(phone, 'shared', 'Phone');
    await rename(tablet, 'shared', 'Tablet');
    await sync(phone, tablet, phone);
    expect([await namesOn(phone), await namesOn(tablet)]).toEqual([['Tablet'], ['Tablet']]);
  });
});

describe('archiving', () => {
  test('two devices that keep one post share one entry, with the notes of both', async ({
    phone,
    tablet,
  }) => {
    const post = await keep(phone, 'Kiln', 'From the phone');
    await keep(tablet, post, 'From the tablet');
    await sync(phone, tablet, phone);
    expect(await diaryOf(phone)).toEqual({ Kiln: ['From the phone', 'From the tablet'] });
    expect(await envelopesOf(phone)).toEqual(await envelopesOf(tablet));
  });

  test('an archive is pushed only once its Undo has passed, and an undone one never', async ({
    world,
    phone,
    tablet,
  }) => {
    await archivePost(phone, { post: makePost({ text: 'Kept' }), holdMs: 7000 });
    const archived = await archivePost(phone, { post: makePost(), holdMs: 7000 });
    await sync(phone);
    expect(world.server.calls).not.toContain('push');

    await undoArchive(phone, archived);
    await world.pass(7000);
    await sync(phone, tablet);
    expect(await rowsOf(tablet, 'entry')).toMatchObject([{ postSnapshot: { text: 'Kept' } }]);
  });

  test("Undo does not erase another device's entry that was pulled meanwhile", async ({
    phone,
    tablet,
  }) => {
    await sync(phone);
    const post = await keep(tablet, 'Kiln');
    await sync(tablet);
    const archived = await archivePost(phone, { post, holdMs: 7000 });
    await sync(phone);
    await undoArchive(phone, archived);
    await sync(phone);
    expect(await envelopesOf(phone)).toEqual(await envelopesOf(tablet));
  });

  test('turning the clock back does not hold an archive for that long', async ({ phone }) => {
    await archivePost(phone, { post: makePost(), holdMs: 7000 });
    phone.skew = -DAY;
    await sync(phone);
    expect(await phone.db.read(countUnsent)).toBe(0);
  });
});

describe('notes', () => {
  test('concurrent edits of a note both survive', async ({ phone, tablet }) => {
    const post = await keep(phone, 'Kiln', 'Draft');
    await sync(phone, tablet);
    const { id } = await firstNote(phone);
    await write(phone, post, 'Edited here', id);
    await write(tablet, post, 'Edited there', id);
    await sync(phone, tablet, phone);
    expect(await diaryOf(phone)).toEqual({ Kiln: ['Edited here', 'Edited there'] });
  });

  test('the two halves of an edit never go in different pushes', async ({
    world,
    phone,
    tablet,
  }) => {
    const post = await keep(phone, 'Kiln', ...Array.from({ length: 251 }, (_, n) => `Old ${n}`));
    await sync(phone);
    // One record ahead of 251 pairs puts the end of the first push inside a pair.
    await rename(phone, undefined, 'Pottery');
    for (const { id, body } of await liveRowsOf(phone, 'annotation'))
      await write(phone, post, `${body}, edited`, id);
    world.server.fail('push', { status: 503, skip: 1 });
    await expect(sync(phone)).rejects.toThrow('syncServerError');

    await sync(tablet);
    const { Kiln: notes } = await diaryOf(tablet);
    expect([notes.length, notes.filter((note) => note.endsWith('edited')).length]).toEqual([
      251, 249,
    ]);
  });

  test("a deleted note's text does not stay on the server", async ({ world, phone }) => {
    await keep(phone, 'Kiln', 'A secret');
    await sync(phone);
    expect(JSON.stringify(await world.backUp())).toContain('A secret');
    await deleteAnnotation(phone, (await firstNote(phone)).id);
    await sync(phone);
    expect(JSON.stringify(await world.backUp())).not.toContain('A secret');
  });

  test('Acceptance 10: a deleted entry leaves the other device in one cycle', async ({
    phone,
    tablet,
  }) => {
    const post = await keep(phone, 'Kiln', 'A note');
    await sync(phone, tablet);
    await deleteEntry(phone, post.id);
    await sync(phone, tablet);
    expect(await diaryOf(tablet)).toEqual({});
  });

  test('a note that the delete did not see revives the entry, one millisecond after it', async ({
    world,
    phone,
    tablet,
  }) => {
    const post = await keep(phone, 'Kiln', 'Seen');
    await sync(phone, tablet);
    await write(tablet, post, 'Unseen');
    await world.pass(HOUR);
    await deleteEntry(phone, post.id);
    await sync(phone, tablet, phone);
    expect(await diaryOf(phone)).toEqual({ Kiln: ['Unseen'] });
    expect(await rowsOf(phone, 'entry')).toMatchObject([{ updatedAt: world.now() + 1 }]);
  });

  test('a delete that is cut off between pushes does not revive its own entry', async ({
    world,
    phone,
    tablet,
  }) => {
    const post = await keep(phone, 'Kiln', ...Array.from({ length: 501 }, (_, n) => `Note ${n}`));
    await sync(phone, tablet);
    await deleteEntry(phone, post.id);
    world.server.fail('push', { drop: true, skip: 1, times: 1 });
    await expect(sync(phone)).rejects.toThrow('unreachable');
    await sync(tablet, phone, tablet);
    expect(await diaryOf(tablet)).toEqual({});
  });
});
