import { images } from '@/db/schema/diary';
import { HOUR } from '@/lib/time';
import { openDiary } from '@/test/support/diary';
import { makeAuthor, makePhoto, makePost } from '@/test/support/posts';
import { undoArchive } from './archive';
import { copyPictures, removeUnusedImages } from './pictures';
import { startDiaryUpkeep } from './worker';

const HOST = 'http://127.0.0.1';
const post = makePost({
  author: { ...makeAuthor(), avatarUrl: `${HOST}/profile_images/1/me_normal.jpg` },
  media: [makePhoto(`${HOST}/media/a.jpg`), makePhoto(`${HOST}/media/b.jpg`)],
});
const COPIES = [
  '/profile_images/1/me_200x200.jpg',
  '/media/a.jpg?name=large',
  '/media/b.jpg?name=large',
];

const serve = async (url) =>
  new Response(url.slice(HOST.length), { headers: { 'content-type': 'image/jpeg' } });
const gone = async () => new Response('', { status: 404 });

let diary, context, network;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  network = jest.spyOn(globalThis, 'fetch').mockImplementation(serve);
  diary = await openDiary({ now: () => Date.now() });
  context = diary.context;
});
afterEach(async () => {
  await context.close();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** What each picture of the entry shows: a stored copy's content, or else its remote address. */
async function shown() {
  const { author, media } = (await diary.open(post)).post;
  return [author.avatarUrl, ...media.map(({ url }) => url)].map((uri) => {
    const bytes = context.images.files.get(uri.replace('memory:', ''));
    return bytes ? new TextDecoder().decode(bytes) : uri;
  });
}

test('Case (Images): an entry still shows its photos after their addresses answer 404', async () => {
  startDiaryUpkeep(context);
  await diary.archive(post);
  await jest.advanceTimersByTimeAsync(10);
  network.mockImplementation(gone);
  expect(await shown()).toEqual(COPIES);
});

test('Case (Images): a picture archived offline is copied on reconnect', async () => {
  context.online.set(false);
  startDiaryUpkeep(context);
  await diary.archive(post);
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(network).not.toHaveBeenCalled();
  context.online.set(true);
  await jest.advanceTimersByTimeAsync(10);
  expect(await shown()).toEqual(COPIES);
});

test.each([
  [
    'half a picture',
    async () =>
      new Response('ha', { headers: { 'content-type': 'image/jpeg', 'content-length': '4' } }),
  ],
  ['a dropped connection', () => Promise.reject(new TypeError('Network request failed'))],
  [
    'a sign-in page',
    async () => new Response('<html>', { headers: { 'content-type': 'text/html' } }),
  ],
])('%s is retried less and less often, until the picture comes', async (_, fault) => {
  network.mockImplementation(fault);
  startDiaryUpkeep(context);
  await diary.archive(post);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(network).toHaveBeenCalledTimes(4 * COPIES.length);
  network.mockImplementation(serve);
  await jest.advanceTimersByTimeAsync(900_000);
  expect(await shown()).toEqual(COPIES);
});

test('a small copy still shows when the full-size picture has gone', async () => {
  await diary.gather([post]);
  await copyPictures(context);
  network.mockImplementation((url) => (url.includes('a.jpg') ? gone() : serve(url)));
  await diary.archive(post);
  await copyPictures(context);
  expect((await shown()).slice(1)).toEqual(['/media/a.jpg?name=small', '/media/b.jpg?name=large']);
});

test('only the network’s picture host is ever called', async () => {
  await diary.keep('Restored', { media: [makePhoto(`${HOST}:1/media/a.jpg`)] });
  await copyPictures(context);
  expect(network).not.toHaveBeenCalled();
});

test('an archive undone during its download leaves no file behind', async () => {
  const done = await diary.archive(post);
  network.mockImplementation(async (url) => {
    await undoArchive(context, done);
    await removeUnusedImages(context);
    return serve(url);
  });
  await copyPictures(context);
  await removeUnusedImages(context);
  expect([context.images.files.size, await diary.rows(images)]).toEqual([0, []]);
});
