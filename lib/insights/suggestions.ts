import { parseHandle } from '../handle';
import type { Author } from '../post/types';
import { fold } from '../words/fold';

const GROUPS = ['you', 'recent', 'cached'] as const;
const MOST_IN_GROUP = 12;

/** The known accounts that fit what was typed, each in the first group that has it. */
export function suggestAccounts(typed: string, known: Record<(typeof GROUPS)[number], Author[]>) {
  const handle = parseHandle(typed);
  const sought = fold(handle ?? typed.trim().replace(/^@/, ''));
  const seen = new Set<string>();

  function fits(account: Author) {
    const key = account.handle.toLowerCase();
    if (seen.has(key)) return false;
    seen.add(key);
    return key.includes(sought) || fold(account.name).includes(sought);
  }

  const groups = GROUPS.map((name) => ({
    name,
    accounts: known[name].filter(fits).slice(0, MOST_IN_GROUP),
  })).filter((group) => group.accounts.length > 0);
  const listed = groups.flatMap((group) => group.accounts.map((account) => account.handle));
  return {
    groups,
    /** The typed handle, if no listed account has it. */
    unlisted: listed.some((each) => each.toLowerCase() === sought) ? null : handle,
    /** What the Enter key chooses. */
    best: handle ?? listed[0],
  };
}
