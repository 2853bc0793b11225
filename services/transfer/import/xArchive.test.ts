import { listCollections } from '@/db/collections/read';
import { entries } from '@/db/schema/diary';
import { openDiary } from '@/test/support/diary';
import { contentsOf, exportOf, incoming, rawRowsOf, restore } from '@/test/support/transfer';
import {
  archivedLike,
  archivedTweet,
  listFile,
  pack,
  REZIPPINGS,
  xArchive,
} from '@/test/support/zips';
import { deleteCollection } from '../../collections/remove';
import { deleteEntry } from '../../diary/archive';
import { importXArchive } from './xArchive';

const PHOTO = Uint8Array.of(255, 216, 255, 1);
const pier = archivedTweet('🌊 pier', { photo: 'https://pbs.example/media/Pier_1.jpg' });
const SAMPLE = xArchive({
  tweets: [pier, archivedTweet('RT @ada: A long thought, cut sho…'), { tweet: { id_str: 'none' } }],
  likes: [
    archivedLike('1050118621198921728', 'R&amp;D on #glaze with @ada https://t.co/xYz'),
    archivedLike(pier.tweet.id_str, 'My own post'),
    archivedLike('1050118621198921729', 'This Post is from a suspended account. {learnmore}'),
    archivedLike('1050118621198921730'),
  ],
  'data/tweets-part1.js': `${listFile('tweets', [archivedTweet('From the second part')], 1)};`,
  'data/deleted-tweets.js': listFile('deleted_tweets', [archivedTweet('Deleted on X')]),
  [`data/tweets_media/${pier.tweet.id_str}-Pier_1.jpg`]: PHOTO,
});
const TALLY = { entries: 3, images: 1, filed: 1, reposts: 1, unavailable: 2, unreadable: 1 };

let diary, context;
beforeEach(async () => ({ context } = diary = await openDiary()));

const bringIn = (files, sources = ['posts', 'likes']) =>
  importXArchive(context, { file: incoming(pack(files)), sources });
const snapshots = async () => (await diary.rows(entries)).map((entry) => entry.postSnapshot);
const marked = ({ text, entities }) => entities.map(({ start, end }) => text.slice(start, end));

test('posts and likes land in a collection each, once, with what was skipped and why', async () => {
  expect(await bringIn(SAMPLE)).toMatchObject({ outcome: 'done', tally: TALLY });
  expect(await context.db.read(listCollections)).toMatchObject([
    { name: 'Liked by @mira', posts: 2 },
    { name: 'Posts by @mira', posts: 2 },
  ]);
  const { postSnapshot, pictures, archivedAt } = await diary.row({ firstId: pier.tweet.id_str });
  expect(postSnapshot).toMatchObject({
    text: '🌊 pier',
    author: { name: 'Mira Voss' },
    likeCount: 3,
    media: [{ kind: 'photo', width: 1200 }],
  });
  expect(archivedAt).toBe(Date.parse('2018-10-10T20:19:24Z'));
  expect(await context.images.read(pictures[0].key)).toEqual(PHOTO);

  const { postSnapshot: liked } = await diary.row({ firstId: '1050118621198921728' });
  expect(liked.text).toBe('R&D on #glaze with @ada https://t.co/xYz');
  expect(marked(liked)).toEqual(['#glaze', '@ada', 'https://t.co/xYz']);
  expect(new Date(liked.createdAt).toISOString()).toMatch(/^2018-10-10T20:19:24/);

  const once = await rawRowsOf(context);
  expect((await bringIn(SAMPLE)).tally).toMatchObject({ known: 4 });
  expect(await rawRowsOf(context)).toEqual(once);
});

test.each(REZIPPINGS)('an archive zipped again %s reads the same', async (_, change) => {
  expect((await bringIn(change(SAMPLE))).tally).toEqual(TALLY);
  expect(await diary.texts('pier')).toEqual(['🌊 pier']);
});

test('what was imported survives an export and a restore', async () => {
  await bringIn(SAMPLE);
  const { context: fresh } = await openDiary();
  expect((await restore(fresh, await exportOf(context))).outcome).toBe('done');
  expect(await contentsOf(fresh)).toEqual(await contentsOf(context));
});

test('likes can be left out', async () => {
  await bringIn(SAMPLE, ['posts']);
  expect(await context.db.read(listCollections)).toMatchObject([{ name: 'Posts by @mira' }]);
});

test('an older archive is read, with a post from before ids held the time', async () => {
  const { tweet } = archivedTweet('Lunch', {
    id_str: '20',
    created_at: 'Tue Mar 21 20:50:14 +0000 2006',
    photo: 'https://pbs.example/media/a.png',
  });
  const { tally } = await bringIn({
    'tweet.js': listFile('tweet', [tweet]),
    'tweet_media/20-a.png': PHOTO,
  });
  expect(tally).toEqual({ entries: 1, images: 1 });
  expect(await snapshots()).toMatchObject([
    { author: context.user, createdAt: Date.parse('2006-03-21T20:50:14Z') },
  ]);
});

test('links, tags and the post replied to are as the network would give them', async () => {
  const entities = {
    user_mentions: [{ screen_name: 'Ada', indices: ['0', '4'] }],
    hashtags: [{ text: 'rust', indices: ['17', '22'] }],
    urls: [
      {
        url: 'https://t.co/abc',
        expanded_url: 'https://a.example/b',
        display_url: 'a.example/b',
        indices: ['23', '39'],
      },
    ],
  };
  await bringIn(
    xArchive({
      tweets: [
        archivedTweet('@ada 🦀🦀 1 &lt; 2 #rust https://t.co/abc', {
          entities,
          in_reply_to_status_id_str: '5',
        }),
      ],
    }),
  );
  const [post] = await snapshots();
  expect(post).toMatchObject({ text: '@ada 🦀🦀 1 < 2 #rust a.example/b', inReplyToId: '5' });
  expect(marked(post)).toEqual(['@ada', '#rust', 'a.example/b']);
});

test('each long post of a thread sent in one second gets its own whole text', async () => {
  const opening = 'Notes & queries from the winter firing, part';
  const whole = (part) => `${opening} ${part}: ${'and so on '.repeat(80)}#paris`;
  const tweets = [
    `${opening} 1: and so…`,
    `@mira ${opening} 2: and so… https://t.co/abc`,
    opening,
  ].map((text) => archivedTweet(text.replace('&', '&amp;')));
  const notes = [2, 1].map((part) => ({
    noteTweet: {
      noteTweetId: '9',
      createdAt: '2018-10-10T20:19:23.000Z',
      core: { text: whole(part) },
    },
  }));
  await bringIn(xArchive({ tweets, 'data/note-tweet.js': listFile('note_tweet', notes) }));

  const posts = await snapshots();
  expect(posts.map(({ text }) => text)).toEqual([whole(1), whole(2), opening]);
  expect(marked(posts[0])).toEqual(['#paris']);
});

test('an edited post is imported once, as last written', async () => {
  const versions = { editTweetIds: ['1600000000000000001', '1600000000000000002'] };
  const tweets = [
    archivedTweet('Frist', { id_str: versions.editTweetIds[0], edit_info: { initial: versions } }),
    archivedTweet('First', {
      id_str: versions.editTweetIds[1],
      edit_info: { edit: { editControlInitial: versions } },
    }),
  ];
  expect((await bringIn(xArchive({ tweets }))).tally).toEqual({ entries: 1, superseded: 1 });
  expect(await snapshots()).toMatchObject([{ text: 'First', firstId: versions.editTweetIds[0] }]);
});

test('a post that is in the diary keeps its snapshot', async () => {
  const post = await diary.keep('With its author');
  const before = await diary.row(post);
  await bringIn(
    xArchive({ likes: [archivedLike(post.id, 'Bare'), archivedLike(post.id, 'Bare')] }),
  );
  expect(await diary.row(post)).toEqual(before);
  expect(await context.db.read(listCollections)).toMatchObject([{ posts: 1 }]);
});

test('a post that the user deleted stays out, until the whole import is deleted', async () => {
  await bringIn(SAMPLE, ['posts']);
  diary.clock.time += 1000;
  await deleteEntry(context, pier.tweet.id_str);
  expect((await bringIn(SAMPLE, ['posts'])).tally).toMatchObject({ known: 1, removed: 1 });

  await deleteCollection(context, { id: 'import-posts-77', withGathered: true });
  expect(await diary.texts()).toEqual([]);
  expect((await bringIn(SAMPLE, ['posts'])).tally).toMatchObject({ entries: 2 });
});

const many = Array.from({ length: 450 }, (_, index) => archivedTweet(`Post ${index}`));
const withLikes = (content) => ({ ...xArchive({ tweets: many }), 'data/like.js': content });
const damaged = { kind: 'partDamaged', name: 'data/like.js' };

test.each([
  ['has its last file cut off', withLikes(SAMPLE['data/like.js'].slice(0, -2)), damaged],
  ['has a file with no list', withLikes('<html>Not found</html>'), damaged],
  ['has broken JSON', withLikes('window.YTD.like.part0 = [{like}]'), damaged],
  [
    'has an oversized item',
    withLikes(`x = [{"like":${' '.repeat(17_000_000)}1}]`),
    { ...damaged, kind: 'partTooLarge', megabytes: 16 },
  ],
  ['is an export', { 'data/tuckbird.json': '{}' }, { kind: 'isExport' }],
  ['has only pictures', { 'data/tweets_media/1-a.jpg': PHOTO }, { kind: 'notXArchive' }],
])(
  'an archive that %s is refused with the cause, and nothing changes',
  async (_, files, failure) => {
    expect((await bringIn(files)).outcome).toEqual(failure);
    expect((await contentsOf(context)).records).toEqual([]);
  },
);
