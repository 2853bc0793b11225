import { inboxCursor } from '@/db/messages/cursor';
import { listConversations, readHistory } from '@/db/messages/read';
import { countUnreadMessages } from '@/db/messages/unread';
import { clearMessages, markRead } from '@/db/messages/write';
import { findUnfinished, listSubmitted } from '@/db/outbox/read';
import { handOverAddress } from '@/lib/compose/draft';
import { MINUTE } from '@/lib/time';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { draftsOf, press, written } from '@/test/support/outbox';
import { saveDraft } from '../outbox/drafts';
import { conversationWith } from './people';
import { loadEarlierMessages, pollMessages, refreshMessages } from './refresh';

const x = accountOnNetwork();

function say(from, text, rest = {}) {
  x.time += 1000;
  return x.network.addMessage({ from, text, ...rest });
}
const chatter = (count) => Array.from({ length: count }, (_, index) => say('ben', `n${index}`));
const refresh = () => refreshMessages(x.account);
const inbox = () => x.account.db.read((reader) => listConversations(reader, 100));
const history = (id) =>
  x.account.db.read((reader) => readHistory(reader, { id, userId: x.me, limit: 999 }));
const unread = () => x.account.db.read(countUnreadMessages);
const pageSizes = () => x.network.calls('messages').map(({ query }) => Number(query.max_results));
const answer = (conversationId, text) =>
  press(x.account, written(x.account, text, { conversationId }));
const STALE_TOKEN = {
  status: 400,
  body: { errors: [{ message: 'The `pagination_token` query parameter value is not valid' }] },
  times: 1,
};

test('conversations are derived, newest first, and count what came after the last answer', async () => {
  say('ben', 'Friday?');
  say('wren', 'Yes', { to: 'ben' });
  say('cleo', 'Look https://example.com/map', { photo: true });
  const { conversationId, createdAt } = say('ben', 'Great');
  say('ben', 'At six');
  await refresh();

  expect(await inbox()).toMatchObject([
    { people: [{ handle: 'ben' }], unreadCount: 2, lastMessage: { text: 'At six' } },
    {
      unreadCount: 1,
      lastMessage: {
        text: 'Look example.com/map',
        entities: [{ url: 'https://example.com/map' }],
        media: [{ kind: 'photo' }],
      },
    },
  ]);
  await x.account.db.write((tx) => markRead(tx, x.me, conversationId, createdAt));
  await refresh();
  expect(await unread()).toBe(2);
});

test('an answer from this device does not mark as read what it had not fetched', async () => {
  const { conversationId } = say('ben', 'Change of plan');
  x.time += MINUTE;
  await answer(conversationId, 'See you there');
  await refresh();
  expect(await inbox()).toMatchObject([{ unreadCount: 1, lastMessage: { text: 'See you there' } }]);
  expect((await history(conversationId)).messages).toHaveLength(2);
});

test('a group lists its silent members, drops those who left, and can be answered', async () => {
  const conversationId = x.network.addGroup(['ben', 'wren', 'cleo', 'dev']);
  say('dev', 'Not for me', { conversationId });
  say('dev', '', { conversationId, type: 'ParticipantsLeave' });
  await refresh();
  await answer(conversationId, 'Three it is');

  const { people, senders, messages } = await history(conversationId);
  expect(people.map(({ handle }) => handle).sort()).toEqual(['ben', 'cleo']);
  expect(senders.map(({ handle }) => handle)).toContain('dev');
  expect(messages.map(({ text }) => text)).toEqual(['Not for me', 'Three it is']);
});

test('pages start small and grow until a known event', async () => {
  const [{ conversationId }] = chatter(40);
  await refresh();
  await refresh();
  chatter(12);
  await refresh();
  expect(pageSizes()).toEqual([50, 5, 5, 20]);
  expect((await history(conversationId)).messages).toHaveLength(52);
});

test.each([false, true])(
  'paging that is cut short leaves no gap (token expired: %s)',
  async (expired) => {
    await refresh();
    const [{ conversationId }] = chatter(30);
    x.network.fail('messages', {
      status: 503,
      times: 1,
      when: ({ query }) => 'pagination_token' in query,
    });
    expect(await failureFrom(refresh())).toEqual({ kind: 'networkFault' });
    chatter(2);
    if (expired) x.network.fail('messages', STALE_TOKEN);
    await refresh();
    expect((await history(conversationId)).messages).toHaveLength(32);
  },
);

test.each([false, true])(
  'earlier messages load on request (token expired: %s)',
  async (expired) => {
    const [{ conversationId }] = chatter(70);
    await refresh();
    expect((await history(conversationId)).messages).toHaveLength(50);
    if (expired) x.network.fail('messages', STALE_TOKEN);
    await loadEarlierMessages(x.account);
    expect((await history(conversationId)).messages).toHaveLength(70);
    expect((await x.account.db.read(inboxCursor.read)).earlierToken).toBeNull();
  },
);

test('an hour of polling always leaves calls for Refresh, and no 15 minutes hold more than 15', async () => {
  for (let tick = 0; tick < 240; tick++) {
    x.time += MINUTE / 4;
    await pollMessages(x.account, {});
  }
  const outcomes = [];
  for (let press = 0; press < 8; press++) outcomes.push((await failureFrom(refresh()))?.kind);
  expect(outcomes.slice(0, 3)).toEqual([undefined, undefined, undefined]);
  expect(outcomes.at(-1)).toBe('inboxResting');

  const times = x.network.calls('messages').map(({ at }) => at);
  const counts = times.map(
    (from) => times.filter((at) => at >= from && at < from + 15 * MINUTE).length,
  );
  expect(Math.max(...counts)).toBe(15);
});

test('nothing is polled offline, in the background, without access or past the budget', async () => {
  const [offline, hidden, thrifty] = [await x.open(), await x.open(), await x.open()];
  offline.online.set(false);
  hidden.foreground.set(false);
  thrifty.preferences.set({ ...thrifty.preferences.get(), dailyBudget: 0 });
  for (const account of [offline, hidden, thrifty, await x.open(undefined, { scopes: [] })])
    await pollMessages(account, { automatic: true });
  expect(x.network.calls()).toEqual([]);
});

test('a conversation starts from a handle as people type it', async () => {
  x.network.addUser({ handle: 'ben', name: 'Ben Moreau' });
  const id = await conversationWith(x.account, ' @Ben ');
  expect([await inbox(), (await history(id)).people[0].name]).toEqual([[], 'Ben Moreau']);
  await answer(id, 'Hello');
  await refresh();
  expect(await inbox()).toMatchObject([{ id, unreadCount: 0 }]);
});

test.each([
  ['two words', 'invalidHandle'],
  ['nobody', 'userNotFound'],
  ['hermit', 'inboxClosed'],
])('starting with %j fails as %s', async (typed, kind) => {
  x.network.addUser({ handle: 'hermit' }).inbox = 'closed';
  expect(await failureFrom(conversationWith(x.account, typed))).toEqual({ kind });
});

test('a message to an encrypted chat is kept, and can be carried to X', async () => {
  const { conversationId, senderId } = say('ben', 'Moving to chat');
  x.network.user('ben').inbox = 'encrypted';
  const { unsent } = await answer(conversationId, 'Still there?');
  expect(unsent.failure).toEqual({ kind: 'encryptionRequired' });
  expect(handOverAddress(unsent, '', x.me)).toBe(
    `/messages/compose?recipient_id=${senderId}&text=Still%20there%3F`,
  );
});

test('clearing forgets what was fetched, keeps what was typed, and fetches afresh', async () => {
  const { conversationId } = say('ben', 'Secret');
  await refresh();
  await saveDraft(x.account, written(x.account, 'Unsent', { conversationId }));
  await x.account.db.write(clearMessages);
  expect(await history(conversationId)).toEqual({
    people: [],
    senders: [],
    messages: [],
    unreadCount: 0,
  });
  expect(await draftsOf(x.account)).toHaveLength(1);
  await refresh();
  expect(await inbox()).toHaveLength(1);
});

test('no query of a screen scans a table or sorts one', async () => {
  const { connection, db } = x.account;
  await Promise.all([inbox(), history('1-2'), unread(), db.read(listSubmitted)]);
  await db.read((reader) => findUnfinished(reader, { replyToId: '1' }));
  const steps = connection
    .statements()
    .filter((sql) => sql.startsWith('select'))
    .flatMap((sql) => connection.raw.prepare(`explain query plan ${sql}`).all([]))
    .map(({ detail }) => detail);
  expect(steps.length).toBeGreaterThan(6);
  expect(steps.filter((step) => /SCAN (?!json_each)|TEMP B-TREE/.test(step))).toEqual([]);
});
