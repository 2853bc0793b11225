import { readDiscussion } from '@/db/discussion/discussion';
import { cachePosts } from '@/db/posts';
import { DAY, MINUTE } from '@/lib/time';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { fetchHome } from '../network/timelines';
import { PAGE_SIZE } from './listings';
import { loadOlderReactions, loadQuotes } from './reactions';
import { loadOlderReplies, loadThread } from './thread';

const x = accountOnNetwork();

function say(author, text, replyTo = undefined, rest = {}) {
  const post = x.network.addPost({ author, text, replyTo, ...rest });
  x.time += MINUTE;
  return post;
}
const read = ({ id }) => x.account.db.read((reader) => readDiscussion(reader, id));
async function open(post, again = false) {
  await loadThread(x.account, { id: post.id, again });
  return read(post);
}
const words = (post) => post.text.replace(/^(@\w+ )+/, '');
const outline = ({ replies }) => replies.map(({ post, depth }) => '>'.repeat(depth) + words(post));

test("replies nest, and the author's continuation comes first without stepping in", async () => {
  const root = say('ada', 'One');
  const question = say('ben', 'Why?', root);
  say('ada', 'Three', say('ada', 'Two', root));
  say('ben', 'Thanks', say('ada', 'Because', question));
  say('cy', 'Nice', root);
  expect(outline(await open(root))).toEqual([
    'Two',
    'Three',
    'Why?',
    '>Because',
    '>>Thanks',
    'Nice',
  ]);
});

test('a reply shows its ancestors and its own branch, and pays for no other', async () => {
  const root = say('ada', 'Root');
  const aside = say('eve', 'Aside', root);
  const focus = say('cy', 'Focus', say('ada', 'Third', say('ben', 'Second', root)));
  say('cy', 'Deeper', say('ben', 'Under', focus));
  const discussion = await open(focus);
  expect(discussion.ancestors.map(words)).toEqual(['Root', 'Second', 'Third']);
  expect([outline(discussion), discussion.missingParentId]).toEqual([['Under', '>Deeper'], null]);
  expect(x.network.calls().flatMap((call) => call.returned.posts)).not.toContain(aside.id);
});

test.each([
  ['postDeleted', (parent) => x.network.deletePost(parent)],
  ['postProtected', () => x.network.protect('shy')],
])('a parent withheld as %s is explained, and not asked for again', async (reason, withhold) => {
  const root = say('ada', 'Root');
  const parent = say('shy', 'Parent', root);
  const focus = say('ben', 'Focus', parent);
  withhold(parent);
  expect(await open(focus)).toMatchObject({ ancestors: [], parentAbsence: reason });
  x.network.clearCalls();
  await open(focus);
  expect(x.network.calls('post')).toEqual([]);
  expect((await open(root)).replies).toMatchObject([{ post: { id: focus.id }, detached: true }]);
});

test('replies past the search window are counted as unseen', async () => {
  const root = say('ada', 'Root');
  say('ben', 'Old', root);
  x.time += 8 * DAY;
  say('cy', 'New', root);
  const discussion = await open(root);
  expect([outline(discussion), discussion.unseenCount]).toEqual([['New'], 1]);
});

test("a busy thread shows its author's continuation at once, and pages to its end", async () => {
  const root = say('ada', 'One');
  say('ada', 'Two', root);
  for (let n = 0; n < PAGE_SIZE + 5; n++) say('ben', `Reply ${n}`, root);
  const first = await open(root);
  expect([outline(first)[0], first.progress.replies]).toEqual(['Two', 'some']);
  await loadOlderReplies(x.account, root.id);
  expect(await read(root)).toMatchObject({ unseenCount: 0, progress: { replies: 'all' } });
});

test("the middle of an author's thread opens on all of it", async () => {
  const parts = [say('ada', '1')];
  for (let n = 2; n <= 12; n++) parts.push(say('ada', `${n}`, parts.at(-1)));
  const discussion = await open(parts[2]);
  expect(discussion.ancestors.map(words)).toEqual(['1', '2']);
  expect(outline(discussion).join()).toBe('4,5,6,7,8,9,10,11,12');
});

test('reopening reads only what is new, and the cache holds it all for offline', async () => {
  const focus = say('ben', 'Focus', say('ada', 'Root'));
  say('cy', 'Reply', focus);
  const before = await open(focus);
  x.network.clearCalls();
  await open(focus);
  expect(x.network.calls().flatMap((call) => call.returned.posts)).toEqual([]);

  await x.account.connection.exec(
    'delete from posts where listedId not in (select listedId from post_holds)',
  );
  x.account.online.set(false);
  expect(await failureFrom(open(focus))).toEqual({ kind: 'offline' });
  expect(await read(focus)).toEqual(before);
});

test('a post deleted after it was cached stays, marked as a saved copy', async () => {
  const [seen, unseen] = [say('ada', 'Seen'), say('ada', 'Unseen')];
  await open(seen);
  [seen, unseen].forEach((post) => x.network.deletePost(post));
  expect(await open(seen, true)).toMatchObject({ post: { text: 'Seen' }, absence: 'postDeleted' });
  expect(await failureFrom(open(unseen))).toEqual({ kind: 'postDeleted' });
});

test('opening a repost of a quote fetches the quoted post that the timeline left out', async () => {
  x.network.addUser({ handle: 'far', followed: false });
  const quoting = say('far', 'Look', undefined, { quote: say('far', 'Inner') });
  x.network.addPost({ author: 'ada', repost: quoting });
  const { posts } = await fetchHome(x.account);
  await x.account.db.write((tx) => cachePosts(tx, posts));
  expect(posts[0].quoted).toBeNull();
  expect((await open(quoting)).post).toMatchObject({ repost: null, quoted: { text: 'Inner' } });
});

test("reactions are other accounts' quotes and replies, newest first", async () => {
  const root = say('ada', 'Root');
  say('ben', 'A reply', root);
  say('ada', 'My own reply', root);
  say('ada', 'My own quote', undefined, { quote: root });
  say('cy', 'A quote', undefined, { quote: root });
  await open(root);
  await loadQuotes(x.account, root);
  await loadQuotes(x.account, root);
  expect((await read(root)).reactions.map(words)).toEqual(['A quote', 'A reply']);
  expect(x.network.calls('quotes')).toHaveLength(1);
});

test('quotes page to their end, even after a page token has expired', async () => {
  const root = say('ada', 'Root');
  x.network.addPosts(PAGE_SIZE + 5, () => ({ author: 'cy', quote: root }));
  await open(root);
  await loadQuotes(x.account, root);
  const body = { errors: [{ message: 'The `pagination_token` query parameter is not valid' }] };
  x.network.fail('quotes', { status: 400, body, times: 1 });
  while ((await read(root)).progress.quotes === 'some')
    await loadOlderReactions(x.account, root.id);
  expect((await read(root)).reactions).toHaveLength(PAGE_SIZE + 5);
});

describe('an edited post', () => {
  function edit(post, text) {
    const edited = x.network.editPost(post, text);
    x.time += MINUTE;
    return edited;
  }

  test.each([
    ['starts the thread', () => undefined],
    ['is itself a reply', () => say('eve', 'Root')],
  ])('that %s shows the replies and quotes of every version', async (_, parent) => {
    const first = say('ada', 'Teh klin', parent());
    say('ada', 'Oops', say('ben', 'Typo', first));
    say('cy', 'Quoting the first', undefined, { quote: first });
    const second = edit(first, 'The klin');
    say('cy', 'Still', second);
    const third = edit(second, 'The kiln');
    say('ben', 'Better', third);

    expect(outline(await open(third))).toEqual(['Typo', '>Oops', 'Still', 'Better']);
    await loadQuotes(x.account, third);
    const { replies, reactions, unseenCount, progress } = await read(third);
    expect(replies.filter((reply) => reply.detached)).toEqual([]);
    expect(reactions.map(words)).toEqual(['Better', 'Still', 'Quoting the first', 'Typo']);
    expect([unseenCount, progress]).toEqual([0, { replies: 'all', quotes: 'all' }]);
  });

  test('further down a branch keeps the replies to its earlier version', async () => {
    const focus = say('ben', 'Focus', say('ada', 'Root'));
    const reply = say('cy', 'Teh', focus);
    say('eve', 'Typo', reply);
    edit(reply, 'The');
    expect(outline(await open(focus))).toEqual(['The', '>Typo']);
  });
});
