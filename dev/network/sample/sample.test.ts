import { DAY, HOUR, MINUTE } from '@/lib/time';
import { timeOfId } from '../../../lib/post/ids';
import { issueTokens } from '../oauth/tokens';
import { createLogins, getLogins } from '../world/logins';
import { emptyState } from '../world/state';
import { fillSampleWorld } from '.';
import { addArrivals } from './arrivals';
import { generateConversations, generatePosts } from './generated';

const NOW = Date.parse('2027-01-07T12:00:00Z');

function makeWorld(seed = undefined) {
  const world = { ...emptyState(), now: () => NOW };
  createLogins(world);
  if (seed) fillSampleWorld(world, seed);
  return world;
}

describe.each([1, 2])('the sample world of seed %i', (seed) => {
  const world = makeWorld(seed);
  const posts = [...world.posts.values()];

  test('has enough posts for the timeline and the charts', () => {
    const countBy = (login) =>
      posts.filter((post) => post.authorId === getLogins(world)[login].id).length;
    expect(posts.length).toBeGreaterThan(1000);
    expect(countBy('full')).toBeGreaterThan(200);
    expect(countBy('fivePosts')).toBe(5);
  });

  test('dates each post in the past, after what it refers to, with an id to match', () => {
    for (const { id, createdAt, replyTo, quoteId, repostId } of posts) {
      expect(timeOfId(id)).toBe(createdAt);
      expect(createdAt).toBeLessThan(NOW);
      expect(createdAt).toBeGreaterThan(timeOfId(replyTo?.id ?? quoteId ?? repostId ?? '0'));
    }
  });

  test('never says the same thing twice', () => {
    const texts = posts.map((post) => post.typed).filter(Boolean);
    expect(new Set(texts).size).toBe(texts.length);
  });

  test('links only to X and to reserved domains', () => {
    const hosts = [...posts, ...world.messages].flatMap(({ links }) =>
      links.map((link) => new URL(link.expanded).host),
    );
    expect(hosts.filter((host) => !/^x\.com$|\.example\.(com|org|net)$/.test(host))).toEqual([]);
  });
});

test('new posts arrive once someone has signed in, and fill a long absence thinly', () => {
  const world = makeWorld(1);
  const arrivalsAt = (time) => addArrivals(Object.assign(world, { now: () => time }), 1);
  expect(arrivalsAt(NOW + HOUR)).toBe(0);
  issueTokens(world, getLogins(world).full);
  expect(arrivalsAt(NOW + HOUR + 3 * MINUTE)).toBe(3);
  expect(arrivalsAt(NOW + HOUR + 3 * MINUTE)).toBe(0);
  expect(arrivalsAt(NOW + 3 * DAY)).toBe(20);
});

test('generated posts follow their recipe, and their seed', () => {
  const generate = (seed) => generatePosts(makeWorld(), 1000, { seed });
  const posts = generate(7);
  expect(posts.filter(({ typed }) => typed.length < 20 || typed.length > 255)).toEqual([]);
  expect(new Set(posts.map((post) => post.authorId)).size).toBe(40);
  expect(posts.filter((post) => post.mediaIds.length === 1)).toHaveLength(250);
  expect(posts.filter(({ typed }) => typed.includes('#')).length / 1000).toBeCloseTo(0.4, 1);
  expect(generate(7)).toEqual(posts);
  expect(generate(8)[0].typed).not.toBe(posts[0].typed);
});

test('each generated conversation is with another person', () => {
  const messages = generateConversations(makeWorld(), 200);
  expect(new Set(messages.map((message) => message.conversationId)).size).toBe(200);
});
