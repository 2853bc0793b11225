import { dropListing } from '@/db/discussion/listings';
import { FailureError } from '@/lib/failure';
import { readSearch } from '@/lib/search/query';
import type { AccountContext } from '../context';
import { LONGEST_QUERY } from '../network/search';
import { extendSearch, type Direction } from './listings';

export async function runSearch(
  context: AccountContext,
  { text, direction }: { text: string; direction: Direction },
): Promise<void> {
  const { query } = readSearch(text);
  if (!query) throw new FailureError({ kind: 'searchHasNoWords' });
  const withoutReposts = `${query} -is:retweet`;
  if (withoutReposts.length > LONGEST_QUERY) throw new FailureError({ kind: 'searchTooLong' });
  await extendSearch(context, { kind: 'search', subject: text }, withoutReposts, direction);
}

export const forgetSearch = (context: AccountContext, text: string) =>
  context.db.write((tx) => dropListing(tx, { kind: 'search', subject: text }));
