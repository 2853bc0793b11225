import { readMarks } from '@/db/marks';
import { listedPosts } from '@/db/posts';
import type { AccountContext } from '@/services/context';
import { lookup } from './lookup';

export const cachedPosts = lookup('post', listedPosts);

export const postMarks = lookup('marks', readMarks);

/** Loads all that these posts' cards will show. */
export async function primeCards(context: AccountContext, listedIds: readonly string[]) {
  const posts = cachedPosts(context);
  await posts.prime(listedIds);
  await postMarks(context).prime(listedIds.flatMap((id) => posts.get(id)?.firstId ?? []));
}
