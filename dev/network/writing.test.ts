import sharp from 'sharp';
import { standInForEachTest, textsOf } from '../../test/support/standIn';

const x = standInForEachTest();
const publish = (body, login = undefined) => x.send('POST', '/2/tweets', body, login);

async function upload(category, bytes = undefined) {
  const create = { width: 40, height: 30, channels: 3, background: 'teal' };
  const form = new FormData();
  form.set('media_category', category);
  form.set('media', new Blob([bytes ?? (await sharp({ create }).png().toBuffer())]), 'photo');
  return x.send('POST', '/2/media/upload', form);
}

test('repeated text is refused, although its link is shortened anew', async () => {
  const text = 'Tea & cake https://example.com/menu';
  expect(await publish({ text })).toMatchObject({
    status: 201,
    data: { text: expect.stringMatching(/^Tea &amp; cake https:\/\/t\.co\//) },
  });
  expect((await publish({ text })).detail).toContain('duplicate content');
  expect(x.network.postsBy()).toHaveLength(1);
});

test.each([
  [201, { text: 'あ'.repeat(140) }],
  [403, { text: 'あ'.repeat(141) }],
  [400, { text: ' ' }],
  [400, { text: 'Hi', draft: true }],
  [400, { text: 'Hi', geo: { coordinates: [2, 48] } }],
  [400, { text: 'Hi', geo: { place_id: 'nowhere' } }],
  [400, { text: 'Hi', media: { media_ids: ['1'] } }],
  [403, { text: 'Hi', reply: { in_reply_to_tweet_id: '1' } }],
])('answers %i to post %#', async (status, body) =>
  expect((await publish(body)).status).toBe(status),
);

test('a self-serve plan may reply only when mentioned, and may not like', async () => {
  const sam = x.network.logins.selfServe;
  const [plain, inviting] = ['Hello', 'Hello @Sam'].map((text) => x.network.addPost({ text }));
  const reply = ({ id }) => publish({ text: 'Hi', reply: { in_reply_to_tweet_id: id } }, sam);
  expect((await reply(plain)).detail).toContain('only reply to or quote');
  expect((await reply(inviting)).data.text).toBe('@ada Hi');
  expect(
    (await x.send('POST', `/2/users/${sam.id}/likes`, { tweet_id: plain.id }, sam)).status,
  ).toBe(403);
});

test.each([
  ['likes', 'likes'],
  ['retweets', 'reposts'],
])('%s count once and can be undone', async (segment, count) => {
  const post = x.network.addPost();
  const path = `/2/users/${x.me}/${segment}`;
  await x.send('POST', path, { tweet_id: post.id });
  await x.send('POST', path, { tweet_id: post.id });
  expect(post.counts[count]).toBe(1);
  await x.send('DELETE', `${path}/${post.id}`);
  expect(post.counts[count]).toBe(0);
});

test('only the author deletes a post', async () => {
  const { id } = x.network.addPost({ author: 'sam' });
  expect((await x.send('DELETE', `/2/tweets/${id}`)).status).toBe(403);
  expect((await x.send('DELETE', `/2/tweets/${id}`, undefined, 'sam')).data).toEqual({
    deleted: true,
  });
});

test('an uploaded picture is served, with its alt text', async () => {
  expect((await upload('tweet_image', 'not a picture')).status).toBe(400);
  const { id } = (await upload('tweet_image')).data;
  await x.send('POST', '/2/media/metadata', { id, metadata: { alt_text: { text: 'Teal' } } });
  await publish({ media: { media_ids: [id] } });
  const { includes } = await x.home({
    expansions: 'attachments.media_keys',
    'media.fields': 'url,alt_text',
  });
  expect(includes.media[0].alt_text).toBe('Teal');
  const bytes = await (await fetch(includes.media[0].url)).arrayBuffer();
  expect(await sharp(Buffer.from(bytes)).metadata()).toMatchObject({ width: 40, height: 30 });
});

test('messages reach only the members of their conversation', async () => {
  const { conversationId } = x.network.addMessage({ from: 'ada', text: 'Lunch?' });
  const path = `/2/dm_conversations/${conversationId}/messages`;
  const attachments = [{ media_id: (await upload('dm_image')).data.id }];
  await x.send('POST', path, { text: 'Here', attachments });
  expect(textsOf(await x.get('/2/dm_events'))).toEqual([
    expect.stringMatching(/^Here https/),
    'Lunch?',
  ]);
  expect(textsOf(await x.get('/2/dm_events', {}, 'sam'))).toEqual([]);
  expect((await x.send('POST', path, { text: 'Me too' }, 'sam')).status).toBe(403);
  x.network.user('ada').inbox = 'closed';
  expect((await x.send('POST', path, { text: 'Hello?' })).type).toMatch(
    /dm-recipient-not-accepting$/,
  );
});
