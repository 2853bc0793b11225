import { snapshotsOf } from '@/db/collections/read';
import type { Reader } from '@/db/database';
import { findEntryIds } from '@/db/diary/search';
import { arrivalsAfter } from '@/db/timeline/read';
import { chunk } from '@/lib/chunk';
import type { MatchRule } from '@/lib/collections/rules';
import type { Post } from '@/lib/post/types';
import { createMatcher } from '@/lib/words/matcher';

const BATCH = 250;
const PREVIEW = { shown: 3, counted: 100 };

interface StoredMatch {
  post: Post;
  terms: string[];
}

/** The diary's index narrows a diary of any size to the entries worth reading. */
async function diaryCandidates(reader: Reader, { terms, matchMode }: MatchRule) {
  const texts = matchMode === 'all' ? [terms.join(' ')] : terms;
  const found: string[][] = [];
  for (const text of texts) found.push(await findEntryIds(reader, text));
  return [...new Set(found.flat())];
}

async function* storedPosts(reader: Reader, rule: MatchRule): AsyncGenerator<Post[]> {
  let cursor: number | undefined = 0;
  while (cursor !== undefined) {
    const arrivals: { arrival: number; post: Post }[] = await arrivalsAfter(reader, cursor, BATCH);
    yield arrivals.map(({ post }) => post);
    cursor = arrivals[BATCH - 1]?.arrival;
  }
  for (const entryIds of chunk(await diaryCandidates(reader, rule), BATCH))
    yield await snapshotsOf(reader, entryIds);
}

/** What a rule matches in the cached timeline and the diary, in batches, each post once. */
export async function* storedMatches(
  reader: Reader,
  rule: MatchRule,
): AsyncGenerator<StoredMatch[]> {
  const match = createMatcher([rule]);
  const seen = new Set<string>();
  for await (const posts of storedPosts(reader, rule)) {
    yield posts.flatMap((post) => {
      const [found] = match(post);
      if (!found || seen.has(post.firstId)) return [];
      seen.add(post.firstId);
      return { post, terms: found.terms };
    });
  }
}

export async function previewMatches(reader: Reader, rule: MatchRule) {
  const matches: StoredMatch[] = [];
  for await (const batch of storedMatches(reader, rule)) {
    matches.push(...batch);
    if (matches.length >= PREVIEW.counted) break;
  }
  return {
    count: matches.length,
    complete: matches.length < PREVIEW.counted,
    newest: matches.sort((a, b) => b.post.createdAt - a.post.createdAt).slice(0, PREVIEW.shown),
  };
}
