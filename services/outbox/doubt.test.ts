import { listConversations } from '@/db/messages/read';
import { conversationBetween } from '@/lib/messages/conversationId';
import { DAY } from '@/lib/time';
import { accountOnNetwork } from '@/test/support/onNetwork';
import { draftsOf, press, written } from '@/test/support/outbox';
import { refreshMessages } from '../messages/refresh';
import { refreshFeed } from '../timeline/refresh';
import { saveDraft } from './drafts';
import { flushOutbox } from './flush';

const x = accountOnNetwork();
const post = (text, rest) => press(x.account, written(x.account, text, rest));
const sends = () => x.network.calls('createPost').length;
const loseReply = (route = 'createPost') =>
  x.network.fail(route, { status: 504, after: true, times: 1 });
const loseRequest = (route = 'createPost') => x.network.fail(route, { status: 504, times: 1 });
const failSearch = () => x.network.fail(['userPosts', 'messages'], { status: 503, times: 1 });

test.each([
  'R&D says 1 < 2 &amp; so on',
  'Cafe\u0301   at\nnoon',
  'Read Example.com/A-long/path-that-the-network-shortens?page=2, then https://example.org/.',
])('a stored post is recognised after a 504: %j', async (text) => {
  loseReply();
  const { unsent } = await post(text, { replyToId: x.network.addPost().id });
  expect([unsent, sends()]).toEqual([null, 1]);
});

test('Case (Compose): the network stores the post and answers 504; Retry leaves one post', async () => {
  loseReply();
  failSearch();
  const { unsent } = await post('once');
  expect(unsent).toMatchObject({ status: 'failed', failure: { kind: 'sendUnchecked' } });
  expect((await press(x.account, unsent)).unsent).toBeNull();
  expect(sends()).toBe(1);
});

test.each([
  ['after', []],
  ['before', [{ text: 'cut off', status: 'failed', failure: { kind: 'sendUnconfirmed' } }]],
])(
  'Case (Compose): a draft left sending by a crash %s the call is recovered',
  async (when, left) => {
    const { session, connection } = x.account;
    const { callNetwork } = session;
    await new Promise((crashed) => {
      session.callNetwork = async (...call) => {
        if (when === 'after') await callNetwork(...call);
        return new Promise(() => crashed());
      };
      void post('cut off');
    });

    const relaunched = await x.open(undefined, { connection });
    expect(await draftsOf(relaunched)).toMatchObject([{ status: 'sending' }]);
    await flushOutbox(relaunched);
    expect(await draftsOf(relaunched)).toMatchObject(left);
    expect(sends()).toBe(1 - left.length);
  },
);

test('a post that is not found is sent again only when the user asks', async () => {
  loseRequest();
  const { unsent } = await post('again?');
  await flushOutbox(x.account);
  expect([unsent.failure.kind, sends()]).toEqual(['sendUnconfirmed', 1]);
  await press(x.account, unsent);
  expect(x.network.postsBy()).toHaveLength(1);
});

test('a Retry pressed just after the post was found sends nothing', async () => {
  loseReply();
  failSearch();
  const { unsent } = await post('once');
  await flushOutbox(x.account);
  await press(x.account, unsent);
  expect([await draftsOf(x.account), sends()]).toEqual([[], 1]);
});

test('an older post with the same words is not taken for it, whatever the clock says', async () => {
  const account = await x.open(undefined, { now: () => x.time - 3 * DAY });
  x.network.addPost({ author: 'wren', text: 'Good morning', at: x.time - 2 * DAY });
  await refreshFeed(account, { feed: 'home' });
  loseRequest();
  const { unsent } = await press(account, written(account, 'Good morning'));
  expect(unsent.failure.kind).toBe('sendUnconfirmed');
});

test('the same words in reply to another post are not taken for it', async () => {
  const [one, other] = x.network.addPosts(2);
  x.network.addPost({ author: 'wren', text: 'Thanks', replyTo: other });
  const { unsent } = await post('Thanks', { replyToId: one.id });
  expect(unsent.failure.kind).toBe('duplicate');
});

test('a rewrite of a post that did arrive is kept, and sent only when asked twice', async () => {
  loseReply();
  failSearch();
  const { unsent } = await post('Frist');
  await saveDraft(x.account, { ...unsent, text: '' });
  const rewrite = (await press(x.account, { ...unsent, text: 'First' })).unsent;
  expect(rewrite).toMatchObject({ text: 'First', failure: { kind: 'earlierVersionSent' } });
  expect(sends()).toBe(1);
  expect((await press(x.account, rewrite)).unsent).toBeNull();
  expect(sends()).toBe(2);
});

describe('messages', () => {
  let conversationId;
  beforeEach(() => {
    conversationId = conversationBetween(x.me, x.network.addUser({ handle: 'ben' }).id);
  });

  test('one that turns up in the inbox stops showing as failed', async () => {
    loseReply('sendMessage');
    failSearch();
    expect((await post('hello', { conversationId })).unsent.status).toBe('failed');
    await refreshMessages(x.account);
    expect(await draftsOf(x.account)).toEqual([]);
    expect(await x.account.db.read((reader) => listConversations(reader, 9))).toMatchObject([
      { people: [{ handle: 'ben' }], lastMessage: { text: 'hello' } },
    ]);
  });

  test('a second "ok" is not taken for the first', async () => {
    await post('ok', { conversationId });
    loseRequest('sendMessage');
    const { unsent } = await post('ok', { conversationId });
    await press(x.account, unsent);
    expect(x.network.messages().map(({ text }) => text)).toEqual(['ok', 'ok']);
  });
});
