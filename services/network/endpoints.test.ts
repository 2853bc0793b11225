import sharp from 'sharp';
import { isOutcomeUnknown } from '@/lib/failure/network';
import { idAtTime } from '@/lib/post/ids';
import { DAY, MINUTE } from '@/lib/time';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { setAltText, uploadPicture } from './media';
import { fetchMessageEvents, deliverMessage } from './messages';
import { fetchBookmarks, fetchPost } from './posts';
import { publishPost, withdrawPost } from './publish';
import { setLiked, setReposted } from './reactions';
import { fetchNearbyPlaces, searchRecent } from './search';
import { fetchHome, fetchMentions, fetchUserPosts } from './timelines';
import { fetchUser, fetchUserByHandle } from './users';

const x = accountOnNetwork();
const texts = ({ posts }) => posts.map((post) => post.text);
const kindFrom = async (call) => (await failureFrom(call))?.kind;

test('timelines page by token, id and time', async () => {
  const [, second] = x.network.addPosts(5, (n) => ({
    text: `${n}`,
    at: x.time - (9 - n) * MINUTE,
  }));
  const page = await fetchHome(x.account, { limit: 2, sinceId: second.id });
  expect(texts(page)).toEqual(['5', '4']);
  const rest = await fetchHome(x.account, { sinceId: second.id, pageToken: page.nextToken });
  expect([texts(rest), rest.nextToken]).toEqual([['3'], null]);
  const range = { untilId: page.oldestId, startTime: x.time - 7.5 * MINUTE };
  expect(texts(await fetchHome(x.account, range))).toEqual(['3', '2']);
  expect(await fetchMentions(x.account, { limit: 1 })).toMatchObject({ posts: [], newestId: null });
});

test('a post that is looked up and withheld is explained', async () => {
  const posts = x.network.addPosts(2);
  const hidden = x.network.addPost({ author: 'shy' });
  x.network.protect('shy');
  x.network.deletePost(posts[0]);
  expect(await kindFrom(fetchPost(x.account, posts[0].id))).toBe('postDeleted');
  expect(await kindFrom(fetchPost(x.account, hidden.id))).toBe('postProtected');
  x.network.fail('post', { status: 404 });
  expect(await kindFrom(fetchPost(x.account, posts[1].id))).toBe('postDeleted');
});

test('accounts are found by id or handle, or their absence is explained', async () => {
  const ada = x.network.addUser({ handle: 'ada', name: 'Ada' });
  const profile = await fetchUser(x.account, ada.id);
  expect(profile).toMatchObject({ handle: 'ada', name: 'Ada', isProtected: false });
  expect(await fetchUserByHandle(x.account, 'ADA')).toEqual(profile);
  expect(await kindFrom(fetchUserByHandle(x.account, 'nobody'))).toBe('userNotFound');
  expect(await kindFrom(fetchUserByHandle(x.account, 'not a handle'))).toBe('userNotFound');
  x.network.protect(ada);
  expect(await kindFrom(fetchUserPosts(x.account, ada.id))).toBe('userProtected');
  x.network.suspend(ada);
  expect(await kindFrom(fetchUser(x.account, ada.id))).toBe('userSuspended');
});

test('a search survives bounds older than its reach', async () => {
  x.network.addPost({ text: '#kiln', at: x.time - DAY });
  const old = idAtTime(x.time - 9 * DAY);
  expect(texts(await searchRecent(x.account, '#kiln', { sinceId: old }))).toEqual(['#kiln']);
  expect(texts(await searchRecent(x.account, '#kiln', { untilId: old }))).toEqual([]);
});

test('a post goes out with its picture, description and a nearby place', async () => {
  const place = x.network.addPlace({ name: 'Paris', latitude: 48.86, longitude: 2.35 });
  const parent = x.network.addPost({ place, at: x.time - DAY });
  const [near] = await fetchNearbyPlaces(x.account, { lat: 48.858372, lon: 2.349014 });
  expect(x.network.calls('search')[0].query.query).toBe('point_radius:[2.35 48.86 5km]');

  const create = { width: 8, height: 6, channels: 3, background: 'teal' };
  const bytes = await sharp({ create }).jpeg().toBuffer();
  const upload = await uploadPicture(x.account, { bytes, type: 'image/jpeg' });
  await setAltText(x.account, upload.id, 'Teal');
  const draft = { text: 'R&D', replyToId: parent.id, mediaIds: [upload.id], placeId: near.id };
  const { id } = await publishPost(x.account, draft);
  expect((await fetchPost(x.account, id)).post).toMatchObject({
    text: expect.stringContaining('R&D'),
    inReplyToId: parent.id,
    placeName: near.name,
    media: [{ alt: 'Teal', width: 8 }],
  });

  x.network.user(x.me).geotagging = 'refused';
  expect(await kindFrom(publishPost(x.account, { text: 'Here', placeId: near.id }))).toBe(
    'placeRefused',
  );
  await withdrawPost(x.account, id);
  await withdrawPost(x.account, id);
  expect(x.network.postsBy()).toEqual([]);
});

test('a self-serve plan refuses replies and likes, but not reposts', async () => {
  const { id } = x.network.addPost({});
  const account = await x.open(x.network.logins.selfServe);
  expect(await kindFrom(publishPost(account, { text: 'Hi', replyToId: id }))).toBe('replyRefused');
  expect(await kindFrom(setLiked(account, id, true))).toBe('likeRefused');
  await setReposted(account, id, true);
  await setLiked(x.account, id, true);
  expect((await fetchPost(account, id)).post).toMatchObject({ repostCount: 1, likeCount: 1 });
  await setReposted(account, id, false);
  await setLiked(x.account, id, false);
  expect((await fetchPost(account, id)).post).toMatchObject({ repostCount: 0, likeCount: 0 });
});

test.each([
  [{ status: 504, after: true }, true],
  [{ drop: true, after: true }, true],
  [{ status: 200, body: '<html>', after: true }, true],
  [{ status: 201, body: {}, after: true }, true],
  [{ status: 403, body: '<html>' }, false],
  [{ status: 400, body: { errors: [{ code: 1, message: 'No' }] } }, false],
  [{ status: 429 }, false],
  [{ problem: 'noCredit' }, false],
])('after %j it is %s that the post may have gone out', async (fault, unknown) => {
  x.network.fail('createPost', { ...fault, times: 1 });
  expect(isOutcomeUnknown(await failureFrom(publishPost(x.account, { text: 'Hi' })))).toBe(unknown);
  if (unknown) expect(await kindFrom(publishPost(x.account, { text: 'Hi' }))).toBe('duplicate');
});

test('messages are read and sent, and each refusal has its own name', async () => {
  const ada = x.network.addUser({ handle: 'ada' });
  x.network.addMessage({ from: ada, text: 'Tea & cake? https://example.com/menu', photo: true });
  const { events } = await fetchMessageEvents(x.account, { limit: 5 });
  expect(events).toMatchObject([
    { sender: { handle: 'ada' }, text: 'Tea & cake? example.com/menu', media: [{ kind: 'photo' }] },
  ]);

  const send = (text) => deliverMessage(x.account, { to: { userId: ada.id }, text });
  expect((await send('Yes')).conversationId).toBe(events[0].conversationId);
  ada.inbox = 'closed';
  expect(await kindFrom(send('Hello?'))).toBe('inboxClosed');
  ada.inbox = 'encrypted';
  expect(await kindFrom(send('Hello?'))).toBe('encryptionRequired');
});

test('a scope that was not granted costs no call', async () => {
  x.network.addBookmark(x.network.addPost({ text: 'Kept' }));
  const account = await x.open(undefined, { scopes: [] });
  expect(await kindFrom(fetchBookmarks(account))).toBe('missingScope');
  expect(await kindFrom(fetchMessageEvents(account, { limit: 5 }))).toBe('missingScope');
  expect(x.network.calls()).toEqual([]);
  expect(texts(await fetchBookmarks(x.account))).toEqual(['Kept']);
});

test('an empty page in the middle of a timeline is read past', async () => {
  x.network.addPosts(2, (n) => ({ author: 'ada', text: `Post ${n}` }));
  const [newest, oldest] = (await fetchHome(x.account)).posts;
  const { posts, nextToken } = await fetchHome(x.account, { limit: 1 });
  expect(posts).toEqual([newest]);
  const body = { meta: { result_count: 0, next_token: nextToken } };
  x.network.fail('home', { status: 200, body, times: 1 });
  expect((await fetchHome(x.account)).posts).toEqual([oldest]);
});
