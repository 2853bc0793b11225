import sharp from 'sharp';
import { findPost } from '@/db/posts';
import { handOverAddress } from '@/lib/compose/draft';
import { MINUTE } from '@/lib/time';
import { accountOnNetwork } from '@/test/support/onNetwork';
import { draftsOf, press, written } from '@/test/support/outbox';
import { discardDraft, enqueueDraft, openDraft, saveDraft } from './drafts';
import { flushOutbox } from './flush';
import { keepPhoto } from './photos';

const x = accountOnNetwork();
const posted = () =>
  x.network
    .postsBy()
    .map((post) => post.typed)
    .reverse();
const post = (text, rest) => press(x.account, written(x.account, text, rest));
const jpeg = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

test('a post goes out cleaned of what pasting adds, and leaves no draft', async () => {
  expect(await post('\uFEFF one\r\ntwo \n')).toEqual({ unsent: null, withoutLocation: false });
  expect(posted()).toEqual(['one\ntwo']);
  expect(await draftsOf(x.account)).toEqual([]);
});

test('a reply joins its thread on this device at once', async () => {
  const parent = x.network.addPost();
  await post('Agreed', { replyToId: parent.id });
  const [{ id }] = x.network.postsBy();
  expect(await x.account.db.read((reader) => findPost(reader, id))).toMatchObject({
    inReplyToId: parent.id,
  });
});

test('offline, posts queue as drafts and then go out in order; unposted ones never do', async () => {
  x.account.online.set(false);
  await saveDraft(x.account, written(x.account, 'only a thought'));
  const { unsent } = await post('first');
  x.time -= MINUTE;
  await post('second');
  expect(unsent).toMatchObject({ status: 'draft', queuedAt: expect.any(Number) });
  expect(x.network.calls()).toEqual([]);

  x.account.online.set(true);
  await flushOutbox(x.account);
  expect(posted()).toEqual(['first', 'second']);
  expect(await draftsOf(x.account)).toMatchObject([{ text: 'only a thought', queuedAt: null }]);
});

test('editing a queued post takes it out of the queue', async () => {
  const draft = written(x.account, 'half a');
  await enqueueDraft(x.account, draft);
  await saveDraft(x.account, { ...draft, text: 'half a sente' });
  await flushOutbox(x.account);
  expect(posted()).toEqual([]);
});

test('a rate limit holds a post in the queue until it ends', async () => {
  const until = x.time + 300_000;
  x.network.fail('createPost', { status: 429, resetAt: until, times: 1 });
  expect((await post('patience')).unsent).toMatchObject({ status: 'draft', failure: { until } });
  await flushOutbox(x.account);
  expect(x.network.calls()).toHaveLength(1);

  x.time = until + 1;
  await flushOutbox(x.account);
  expect(posted()).toEqual(['patience']);
});

test('Case (Compose): a reply that the plan refuses keeps its text, offers X and is not retried', async () => {
  const account = await x.open(x.network.logins.selfServe);
  const { id } = x.network.addPost();
  const { unsent } = await press(account, written(account, 'R&D #1?', { replyToId: id }));
  await flushOutbox(account);

  expect(unsent).toMatchObject({
    status: 'failed',
    text: 'R&D #1?',
    failure: { kind: 'replyRefused' },
  });
  expect(handOverAddress(unsent, 'https://x.com', account.user.id)).toBe(
    `https://x.com/intent/tweet?in_reply_to=${id}&text=R%26D%20%231%3F`,
  );
  expect(x.network.calls()).toHaveLength(1);
});

test('an unfinished reply is picked up again, and a blank one is forgotten', async () => {
  const reply = written(x.account, 'Well,', { replyToId: '7' });
  await saveDraft(x.account, reply);
  expect(await openDraft(x.account, { replyToId: '7' })).toMatchObject(reply);
  expect((await openDraft(x.account, { replyToId: '8' })).text).toBe('');
  expect((await openDraft(x.account, {})).text).toBe('');

  await saveDraft(x.account, { ...reply, text: ' \n' });
  expect(await draftsOf(x.account)).toEqual([]);
});

describe('photos', () => {
  const keep = async (alt = '') => ({ ...(await keepPhoto(x.account, await jpeg())), alt });

  test('go out in order with their alt text, and then leave the device', async () => {
    await post('', { photos: [await keep(' A teal square '), await keep()] });
    const media = x.network.mediaOf(x.network.postsBy()[0]);
    expect(media.map(({ alt }) => alt ?? '')).toEqual(['A teal square', '']);
    expect(x.account.images.files.size).toBe(0);
  });

  test('a failed upload posts nothing and keeps the photo', async () => {
    x.network.fail('upload', { status: 503 });
    const { unsent } = await post('look', { photos: [await keep()] });
    expect(unsent).toMatchObject({ status: 'failed', attempts: [] });
    expect([posted(), x.account.images.files.size]).toEqual([[], 1]);
  });

  test('a photo whose file is gone stops the post', async () => {
    const { unsent } = await post('look', { photos: [{ key: 'gone', alt: '' }] });
    expect(unsent.failure).toEqual({ kind: 'draftPhotoMissing' });
  });

  test('are deleted when removed from a draft or discarded with it', async () => {
    const draft = written(x.account, '', { photos: [await keep(), await keep()] });
    await saveDraft(x.account, draft);
    await saveDraft(x.account, { ...draft, photos: draft.photos.slice(1) });
    expect([...x.account.images.files.keys()]).toEqual([draft.photos[1].key]);
    await discardDraft(x.account, draft.id);
    expect(x.account.images.files.size).toBe(0);
  });
});

describe('location', () => {
  const point = { lat: 48.856613, lon: 2.352222 };
  const inParis = () => {
    const { id, name } = x.network.addPlace({ name: 'Paris', latitude: 48.86, longitude: 2.35 });
    return { location: { ...point, place: { id, name } } };
  };

  test('the place is posted, and the coordinates are not', async () => {
    const where = inParis();
    expect((await post('here', where)).withoutLocation).toBe(false);
    expect(x.network.postsBy()[0].placeId).toBe(where.location.place.id);
    expect(JSON.stringify(x.network.calls('createPost')[0].body)).not.toMatch(/48\.8|2\.35/);
  });

  test.each(['refused', 'off'])(
    'with geotagging %s, it is posted once with a notice',
    async (mode) => {
      x.network.logins.full.geotagging = mode;
      expect(await post('here', inParis())).toEqual({ unsent: null, withoutLocation: true });
      expect(posted()).toEqual(['here']);
    },
  );

  test('with no place nearby, it is posted with a notice', async () => {
    const outcome = await post('here', { location: { ...point, place: null } });
    expect(outcome).toEqual({ unsent: null, withoutLocation: true });
  });

  test('a fault is not taken for a refusal of the place', async () => {
    x.network.fail('createPost', { status: 503 });
    await post('here', inParis());
    expect(x.network.calls('createPost')).toHaveLength(1);
  });
});
