import type { Failure } from '@/lib/failure';
import type { NetworkFailure } from '@/lib/failure/network';
import { readEach, wireProblem, type WireProblem } from '@/lib/post/wire';

/** The host of a problem's address varies, so only its last segment counts. */
const typeOf = (problem: WireProblem | undefined) => problem?.type?.split('/').pop() ?? '';

/** Why a post or an account is missing from a reply. */
export function readAbsence(problem: WireProblem | undefined, subject: 'post' | 'user') {
  const type = typeOf(problem);
  const suspended = type === 'resource-unavailable' || /suspended/i.test(problem?.detail ?? '');
  const hidden = type === 'not-authorized-for-resource';
  if (subject === 'post') return hidden || suspended ? 'postProtected' : 'postDeleted';
  if (suspended) return 'userSuspended';
  return hidden ? 'userProtected' : 'userNotFound';
}

// The network gives most refusals no code of their own, so they are known by their words.
const REFUSALS: [status: number[], words: RegExp, failure: NetworkFailure][] = [
  [[429], /usage-capped.*daily/is, { kind: 'dailyUsageCap' }],
  [[429], /usage-capped/, { kind: 'monthlyUsageCap' }],
  [[403], /spend ?cap/i, { kind: 'spendCap' }],
  [[403], /duplicate content|dm-duplicate/i, { kind: 'duplicate' }],
  [[403], /only reply to or quote|not been mentioned/i, { kind: 'replyRefused' }],
  [[403], /dm-recipient-not-accepting|recipient-not-messageable/, { kind: 'inboxClosed' }],
  [[403], /encryption-required/, { kind: 'encryptionRequired' }],
  [[400], /since_id|pagination_token|next_token/, { kind: 'staleCursor' }],
];

/** Names the failure behind an HTTP error. `body` may be anything, even nothing. */
export function readRefusal(status: number, body: unknown, subject?: 'post' | 'user'): Failure {
  if (status >= 500 || status === 408) return { kind: 'networkFault' };
  if (status === 401) return { kind: 'signedOut' };
  if (status === 402) return { kind: 'noCredit' };

  const details = readEach(wireProblem, (body as { errors?: unknown } | null)?.errors);
  const problems = [...details, ...readEach(wireProblem, body)];
  const words = problems
    .flatMap((each) => [typeOf(each), each.title, each.detail, each.message, each.period])
    .join(' ');
  const known = REFUSALS.find(([codes, pattern]) => codes.includes(status) && pattern.test(words));
  if (known) return known[2];

  const [first] = problems;
  if (subject && (status === 404 || typeOf(first).includes('resource')))
    return { kind: readAbsence(first, subject) };
  const detail = first?.message ?? first?.detail ?? first?.title ?? `HTTP ${status}`;
  return { kind: 'refused', status, detail };
}
