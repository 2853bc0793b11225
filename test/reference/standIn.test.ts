import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';
import sharp from 'sharp';
import { standInForEachTest } from '../support/standIn';

const x = standInForEachTest({ world: 'sample' });

const PROFILE = {
  'user.fields':
    'connection_status,created_at,description,entities,location,profile_banner_url,profile_image_url,protected,public_metrics,receives_your_dm,url,verified,verified_type',
};
const MEDIA = {
  'media.fields': 'alt_text,duration_ms,height,preview_image_url,url,variants,width',
};
const POST_FIELDS =
  'attachments,conversation_id,created_at,display_text_range,entities,geo,lang,possibly_sensitive,public_metrics,reply_settings';
const EXPANSIONS =
  'author_id,attachments.media_keys,entities.mentions.username,geo.place_id,in_reply_to_user_id';

describe.each([
  [
    'x-openapi-2.166-tweet-names.json',
    {
      'tweet.fields': `${POST_FIELDS},note_tweet`,
      expansions: `${EXPANSIONS},referenced_tweets.id,referenced_tweets.id.author_id`,
    },
  ],
  [
    'x-openapi.json',
    { 'post.fields': `${POST_FIELDS},note_post`, expansions: `${EXPANSIONS},referenced_posts` },
  ],
])('the stand-in network agrees with %s', (file, { expansions, ...fields }) => {
  const USER = { ...fields, ...PROFILE };
  const MESSAGE = {
    ...USER,
    ...MEDIA,
    'dm_event.fields': 'attachments,created_at,dm_conversation_id,entities',
    expansions: 'attachments.media_keys,participant_ids,sender_id',
  };
  const POST = { ...USER, ...MEDIA, expansions, 'place.fields': 'country_code,name,place_type' };
  const document = JSON.parse(readFileSync(join(process.env.REFERENCE_DATA, file), 'utf8'));
  const formats = {
    'date-time': /^\d{4}-\d\d-\d\dT[\d:.]+Z$/,
    uri: (value) => URL.canParse(value),
  };
  const ajv = new Ajv({ strict: false, logger: false, formats }).addSchema(document, 'x');

  /** Makes a call, with `ids` in the path's gaps, and holds its reply to the documented one. */
  async function check(route, ids = [], input = undefined) {
    const [method, template] = route.split(' ');
    const rest = [...ids];
    const path = template.replaceAll('{}', () => rest.shift());
    const { status, json } = await (method === 'GET'
      ? x.get(path, input)
      : x.send(method, path, input));

    const [, operations] = Object.entries(document.paths).find(
      ([known, methods]) =>
        known.replace(/\{\w+\}/g, '{}') === template && method.toLowerCase() in methods,
    );
    const { responses } = operations[method.toLowerCase()];
    expect({ route, statuses: Object.keys(responses) }).toEqual({
      route,
      statuses: expect.arrayContaining([String(status)]),
    });
    const validate = ajv.getSchema(`x${responses[status].content['application/json'].schema.$ref}`);
    validate(json);
    expect({ route, errors: validate.errors }).toEqual({ route, errors: null });
    return json;
  }

  test('on reads', async () => {
    const [post] = x.network.postsBy('camille_toits');
    const [message] = x.network.messages();
    for (const call of [
      ['GET /2/users/me', [], USER],
      ['GET /2/users/{}', [post.authorId], USER],
      ['GET /2/users', [], { ...USER, ids: post.authorId }],
      ['GET /2/users/by/username/{}', ['layla_q'], USER],
      ['GET /2/users/{}/timelines/reverse_chronological', [x.me], POST],
      ['GET /2/users/{}/tweets', [x.me], POST],
      ['GET /2/users/{}/mentions', [x.me], POST],
      ['GET /2/users/{}/bookmarks', [x.me], POST],
      ['GET /2/tweets/{}', [post.id], POST],
      ['GET /2/tweets', [], { ...POST, ids: `${post.id},1` }],
      ['GET /2/tweets/{}/quote_tweets', [post.id], POST],
      ['GET /2/tweets/search/recent', [], { ...POST, query: '#rust' }],
      ['GET /2/tweets/search/all', [], { ...POST, query: 'coffee' }],
      ['GET /2/dm_events', [], MESSAGE],
      ['GET /2/dm_conversations/{}/dm_events', [message.conversationId], MESSAGE],
      ['GET /2/dm_conversations/with/{}/dm_events', [post.authorId], MESSAGE],
    ]) {
      expect(await check(...call)).toHaveProperty('data');
    }
  });

  test('on what is missing, protected or suspended', async () => {
    for (const call of [
      ['GET /2/tweets/{}', ['1']],
      ['GET /2/users/by/username/{}', ['nobody']],
      ['GET /2/users/by/username/{}', ['free_watches']],
      ['GET /2/users/{}/tweets', [x.network.user('quiet_rosa').id]],
    ]) {
      expect(Object.keys(await check(...call))).toEqual(['errors']);
    }
  });

  test('on writes', async () => {
    const [{ id: tweet_id, authorId }] = x.network.postsBy('camille_toits');
    const create = { width: 4, height: 4, channels: 3, background: 'teal' };
    const media = (await sharp({ create }).png().toBuffer()).toString('base64');
    const { id } = (
      await check('POST /2/media/upload', [], { media, media_category: 'tweet_image' })
    ).data;
    await check('POST /2/media/metadata', [], { id, metadata: { alt_text: { text: 'Teal' } } });
    const posted = await check('POST /2/tweets', [], { text: 'Hello', media: { media_ids: [id] } });
    await check('DELETE /2/tweets/{}', [posted.data.id]);

    for (const segment of ['likes', 'retweets', 'bookmarks', 'following']) {
      const body = segment === 'following' ? { target_user_id: authorId } : { tweet_id };
      await check(`POST /2/users/{}/${segment}`, [x.me], body);
      await check(`DELETE /2/users/{}/${segment}/{}`, [x.me, ...Object.values(body)]);
    }

    const message = { text: 'Hello' };
    const sent = await check('POST /2/dm_conversations/with/{}/messages', [authorId], message);
    await check('POST /2/dm_conversations/{}/messages', [sent.data.dm_conversation_id], message);
    const participant_ids = [authorId, x.network.logins.selfServe.id];
    await check('POST /2/dm_conversations', [], {
      conversation_type: 'Group',
      participant_ids,
      message,
    });
  });
});
