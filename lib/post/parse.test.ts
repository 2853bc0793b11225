import fc from 'fast-check';
import { matchRanges } from '../words/matcher';
import { hasLinks, hasMedia, listedId } from './facts';
import { compareIds } from './ids';
import { parsePosts } from './parse';
import { wireReply } from './wire';

const MIRA = { id: '7', username: 'mira', name: 'Mira Voss' };
const parse = (data, includes = {}) =>
  parsePosts(wireReply.parse({ data, includes: { users: [MIRA], ...includes } }), 1000);
const parseOne = (post, includes = {}) =>
  parse([{ id: '50', author_id: '7', ...post }], includes).posts[0];
const linked = ({ text, entities }) => entities.map(({ start, end }) => text.slice(start, end));
const photo = (key) => ({ media_key: key, type: 'photo', url: `https://pictures.test/${key}.jpg` });

describe('Case (Text)', () => {
  test('a hashtag after astral characters is linked exactly', () => {
    const entities = { hashtags: [{ start: 6, end: 11, tag: 'rust' }] };
    expect(linked(parseOne({ text: '🦀🦀 hi #rust', entities }))).toEqual(['#rust']);
  });

  test('the address of two photos is neither text nor a link', () => {
    const link = {
      start: 7,
      end: 30,
      url: 'https://t.co/aB3dE5fG7h',
      expanded_url: 'https://x.com/mira/status/50/photo/1',
    };
    const post = parseOne(
      {
        text: '🌊 pier https://t.co/aB3dE5fG7h',
        entities: { urls: [link, link] },
        attachments: { media_keys: ['3_1', '3_2'] },
      },
      { media: [photo('3_1'), photo('3_2')] },
    );
    expect([post.text, post.media.length]).toEqual(['🌊 pier', 2]);
    expect([hasMedia(post), hasLinks(post)]).toEqual([true, false]);
  });

  test('escapes are undone once', () => {
    const post = parseOne({ text: 'R&amp;D says 1 &lt; 2, type &amp;lt;' });
    expect(post.text).toBe('R&D says 1 < 2, type &lt;');
    expect(matchRanges(post, ['r&d', 'amp'])).toEqual([{ start: 0, end: 3 }]);
  });

  test('three shortened reposts are each the whole original', () => {
    const text = `${'word '.repeat(49)}#rust`;
    const entities = { hashtags: [{ start: 245, end: 250, tag: 'rust' }] };
    const reposts = ['61', '62', '63'].map((id) => ({
      id,
      text: `RT @mira: ${text.slice(0, 129)}…`,
      referenced_tweets: [{ type: 'retweeted', id: '50' }],
    }));
    const { posts } = parse(reposts, { tweets: [{ id: '50', author_id: '7', text, entities }] });
    expect(posts.map(listedId)).toEqual(['61', '62', '63']);
    for (const post of posts)
      expect([post.firstId, post.text, linked(post)]).toEqual(['50', text, ['#rust']]);
  });

  test.each(['note_tweet', 'note_post'])('all 900 characters of a %s are kept', (field) => {
    const whole = `${'word '.repeat(179)}paris`;
    const post = parseOne({ text: whole.slice(0, 270), [field]: { text: whole } });
    expect(post.text).toHaveLength(900);
    expect(matchRanges(post, ['paris'])).toEqual([{ start: 895, end: 900 }]);
  });

  test('ids too large for a number stay apart and in order', () => {
    const ids = ['2008000000000000001', '2008000000000000002', '999999999999999999'];
    const { posts } = parse(ids.map((id) => ({ id, text: 'hi' })));
    expect(posts.map(listedId).sort(compareIds)).toEqual([ids[2], ids[0], ids[1]]);
  });

  test('an Arabic name and text are unchanged', () => {
    const users = [{ id: '7', username: 'layla_q', name: 'ليلى' }];
    expect(parseOne({ text: 'صباح الخير' }, { users })).toMatchObject({
      text: 'صباح الخير',
      author: { handle: 'layla_q', name: 'ليلى' },
    });
  });
});

test.each([
  ['tweets', 'edit_history_tweet_ids', 'retweet_count'],
  ['posts', 'edit_history_post_ids', 'repost_count'],
])('an edited reply that quotes is read under the names of %s', (name, history, reposts) => {
  const link = { start: 5, url: 'https://t.co/q', expanded_url: 'https://x.com/mira/status/29' };
  const quoted = { id: '30', author_id: '7', text: 'Quoted', [history]: ['29', '30'] };
  const { posts, related } = parse(
    {
      id: '50',
      text: 'Look https://t.co/q',
      entities: { urls: [link] },
      [history]: ['48', '50'],
      public_metrics: { [reposts]: 4 },
      [`referenced_${name}`]: [
        { type: 'quoted', id: '30' },
        { type: 'replied_to', id: '40' },
      ],
    },
    { [name]: [quoted, { id: '40', author_id: '7', text: 'Parent' }] },
  );
  expect(posts).toMatchObject([
    { firstId: '48', text: 'Look', inReplyToId: '40', repostCount: 4, quoted: { text: 'Quoted' } },
  ]);
  expect(related.map((post) => post.text)).toEqual(['Quoted', 'Parent']);
});

test('an included post that lacks its own pictures is not offered for the cache', () => {
  const parent = { id: '40', author_id: '7', text: 'Parent', attachments: { media_keys: ['3_1'] } };
  expect(parse([], { tweets: [parent] }).related).toEqual([]);
});

test('a repost whose original is missing shows its shortened copy', () => {
  const post = parseOne({
    text: 'RT @ada: 🦀 on #rust and…',
    entities: { mentions: [{ start: 3, username: 'ada' }], hashtags: [{ start: 14, tag: 'rust' }] },
    referenced_tweets: [{ type: 'retweeted', id: '20' }],
  });
  expect(post).toMatchObject({ id: '20', author: { handle: 'ada' }, repost: { id: '50' } });
  expect([post.text, linked(post)]).toEqual(['🦀 on #rust and…', ['#rust']]);
});

test('a video plays from its sharpest MP4', () => {
  const variants = [
    { content_type: 'application/x-mpegURL', url: 'https://video.test/list.m3u8' },
    { content_type: 'video/mp4', bit_rate: 2, url: 'https://video.test/sharp.mp4' },
    { content_type: 'video/mp4', bit_rate: 1, url: 'https://video.test/rough.mp4' },
  ];
  const video = {
    media_key: '7_1',
    type: 'video',
    preview_image_url: 'https://a.test/a',
    variants,
  };
  const { media } = parseOne(
    { text: '', attachments: { media_keys: ['7_1'] } },
    { media: [video] },
  );
  expect(media).toMatchObject([{ kind: 'video', videoUrl: 'https://video.test/sharp.mp4' }]);
});

test('a link shows its readable form, and only ever leads to the web', () => {
  const urls = [
    { start: 0, url: 'https://t.co/a', expanded_url: 'https://a.test/x', display_url: 'a.test/x' },
    { start: 15, url: 'https://t.co/b', expanded_url: 'mailto:a@b.test', display_url: 'mail' },
  ];
  const post = parseOne({ text: 'https://t.co/a https://t.co/b', entities: { urls } });
  expect(linked(post)).toEqual(['a.test/x', 'mail']);
  expect(post.entities.map(({ url }) => url)).toEqual(['https://a.test/x', 'https://t.co/b']);
});

test('a long post that came unescaped keeps what was typed', () => {
  const text = 'In HTML, & is written &amp;';
  expect(parseOne({ text: 'In', note_tweet: { text } }).text).toBe(text);
});

test('entities land on their characters, whichever unit their offsets count', () => {
  const word = fc.constantFrom('a', '🦀', '👨‍👩‍👧', '&', '<', '東京', 'é', '\n-', '#', '@', '＃');
  const escape = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  const units = fc.constantFrom(
    (text) => [...escape(text)].length,
    (text) => escape(text).length,
    (text) => [...text].length,
  );
  const property = fc.property(fc.array(word), units, (picked, lengthOf) => {
    const entities = { hashtags: [], mentions: [] };
    const expected = [];
    let text = 'So';
    picked.forEach((each, index) => {
      const [start, name] = [lengthOf(`${text} `), `n${index}`];
      const signed = '#＃@'.includes(each);
      if (each === '@') entities.mentions.push({ start, username: name.toUpperCase() });
      else if (signed) entities.hashtags.push({ start, tag: name });
      if (signed) expected.push(each + name);
      text += ` ${each}${signed ? name : ''}`;
    });
    const post = parseOne({ text: 'So', note_tweet: { text: escape(text), entities } });
    expect([post.text, linked(post)]).toEqual([text, expected]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('nothing malformed costs the posts around it, or the post that holds it', () => {
  const field = fc.constantFrom(
    ...['entities', 'attachments', 'geo', 'note_tweet', 'created_at', 'author_id'],
    ...['public_metrics', 'referenced_tweets', 'conversation_id'],
  );
  const property = fc.property(field, fc.jsonValue(), (name, junk) => {
    const data = [{ id: '3', text: 'a' }, junk, { id: 2 }, { id: '1', text: 'b', [name]: junk }];
    const { posts } = parse(data, { users: junk, media: [junk], tweets: [junk] });
    expect(posts.map((post) => post.text)).toEqual(['a', 'b']);
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});
