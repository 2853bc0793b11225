import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listedId } from '@/lib/post/facts';
import { parsePosts } from '@/lib/post/parse';
import { parseProfile } from '@/lib/post/profile';
import { wireReply } from '@/lib/post/wire';

const folder = join(process.env.REFERENCE_DATA, 'recorded');
const replies = readdirSync(folder)
  .filter((name) => /^get_(?!dm_).*\.json$/.test(name))
  .map((name) => [name, JSON.parse(readFileSync(join(folder, name), 'utf8'))]);
const listedIn = (reply) => [reply.data ?? []].flat().filter((item) => 'text' in item);
const postsIn = (reply) => [...listedIn(reply), ...(reply.includes?.tweets ?? [])];

/** Marks entities by their offsets alone, which the parser never trusts unchecked. */
function markedByOffsets({ text, entities = {} }) {
  const { hashtags = [], cashtags = [], mentions = [], urls = [] } = entities;
  const characters = [...text];
  const all = [...hashtags, ...cashtags, ...mentions, ...urls];
  const distinct = [...new Map(all.map((entity) => [entity.start, entity])).values()];
  for (const { start, end, display_url } of distinct.sort((a, b) => b.start - a.start)) {
    const shown = display_url ?? characters.slice(start, end).join('');
    characters.splice(start, end - start, `⟦${shown}⟧`);
  }
  const marked = characters.join('').trim();
  return marked.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
}

const marked = ({ text, entities }) =>
  entities.reduceRight(
    (rest, { start, end }) =>
      `${rest.slice(0, start)}⟦${rest.slice(start, end)}⟧${rest.slice(end)}`,
    text,
  );

describe.each(replies.filter(([, reply]) => postsIn(reply).length > 0))('%s', (_, reply) => {
  test('every post is kept, in order', () => {
    const { posts } = parsePosts(wireReply.parse(reply), 0);
    expect(posts.map(listedId)).toEqual(listedIn(reply).map((post) => post.id));
    for (const post of posts.filter((each) => each.media.length > 0))
      expect(post.text).not.toContain('pic.twitter.com');
  });

  test('every entity is on the right characters', () => {
    for (const { id, text, entities } of postsIn(reply)) {
      const { posts } = parsePosts(wireReply.parse({ data: { id, text, entities } }), 0);
      expect(marked(posts[0])).toBe(markedByOffsets({ text, entities }));
    }
  });
});

test('every recorded account gives a profile, with the entities of its bio', () => {
  const users = replies.flatMap(([, reply]) => reply.includes?.users ?? []);
  expect(users.length).toBeGreaterThan(20);
  for (const user of users) {
    const profile = parseProfile(wireReply.parse({ data: user }), 0);
    expect(profile.handle).toBe(user.username);
    expect(profile.postCount).toBe(user.public_metrics?.tweet_count ?? 0);
    expect(profile.bioEntities).toHaveLength(
      Object.values(user.entities?.description ?? {}).flat().length,
    );
  }
});
