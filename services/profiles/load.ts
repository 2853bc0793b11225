import { Mutex } from 'async-mutex';
import { cachePosts } from '@/db/posts';
import { countSample, profileRow } from '@/db/profiles/read';
import { addProfilePosts, pruneProfiles, putProfile } from '@/db/profiles/write';
import { failureOf } from '@/lib/failure';
import { withPage, type Coverage, type Gap } from '@/lib/insights/coverage';
import { REFUSALS, SAMPLE_SIZE } from '@/lib/insights/types';
import { HOUR } from '@/lib/time';
import { perAccount, type AccountContext } from '../context';
import { fetchUserPosts } from '../network/timelines';
import { fetchUser, fetchUserByHandle } from '../network/users';

interface Request {
  /** In lower case. */
  handle: string;
  /** How many of the latest posts to have. */
  wanted: number;
  /** Reads the bio and counts even if they are fresh. */
  again?: boolean;
}

const PROFILE_FRESH_MS = HOUR;

const turns = perAccount(() => new Map<string, Mutex>());

const ownHandle = (context: AccountContext) => context.user.handle.toLowerCase();

const remember = (
  context: AccountContext,
  row: Omit<Parameters<typeof putProfile>[1], 'openedAt'>,
) =>
  context.db.write(async (tx) => {
    await putProfile(tx, { ...row, openedAt: context.now() });
    await pruneProfiles(tx, ownHandle(context));
  });

async function openProfile(context: AccountContext, { handle, wanted, again }: Request) {
  const saved = await context.db.read((reader) => profileRow(reader, handle));
  const sampled = wanted >= SAMPLE_SIZE || saved?.sampled;
  if (!again && saved?.profile && context.now() - saved.profile.fetchedAt < PROFILE_FRESH_MS) {
    await remember(context, { handle, sampled });
    return { userId: saved.profile.id, coverage: saved.coverage };
  }

  const profile = await (handle === ownHandle(context)
    ? fetchUser(context, context.user.id)
    : fetchUserByHandle(context, handle));
  // A handle can pass to someone else, who must not inherit the saved posts.
  const { coverage = null, refusal = null } = saved?.profile?.id === profile.id ? saved : {};
  await remember(context, { handle, sampled, profile, coverage, refusal });
  return { userId: profile.id, coverage };
}

async function catchUp(context: AccountContext, request: Request) {
  const { handle } = request;
  const wanted = Math.min(request.wanted, SAMPLE_SIZE);
  const { userId, coverage: saved } = await openProfile(context, request);

  // Each page commits with its coverage, so an interrupted load resumes where it stopped.
  async function readPage(before: Coverage | null, limit: number, gap?: Gap) {
    const range = gap ?? { sinceId: before?.newestId };
    const page = await fetchUserPosts(context, userId, { ...range, limit });
    const coverage = withPage(before, page, gap);
    return context.db.write(async (tx) => {
      await cachePosts(tx, page.related);
      if (coverage !== before) await addProfilePosts(tx, handle, page.posts, coverage);
      return { coverage, missing: wanted - (await countSample(tx, handle, coverage)) };
    });
  }

  let read = await readPage(saved, wanted);
  while (read.missing > 0 && read.coverage.gaps[0])
    read = await readPage(read.coverage, read.missing, read.coverage.gaps[0]);
}

/** Brings an account's profile and latest posts up to date, reading only those not yet saved. */
export function loadProfile(context: AccountContext, request: Request): Promise<void> {
  const { handle } = request;
  const turn = turns(context).get(handle) ?? new Mutex();
  turns(context).set(handle, turn);
  return turn.runExclusive(() =>
    catchUp(context, request).catch((error: unknown) => {
      const refusal = REFUSALS.find((kind) => kind === failureOf(error).kind);
      if (!refusal) throw error;
      // Saved posts follow the account: once it is hidden, so are they.
      const profile = refusal === 'userProtected' ? undefined : null;
      return remember(context, { handle, refusal, profile, coverage: null, sampled: false });
    }),
  );
}
