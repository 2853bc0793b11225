import { compareIds } from '../post/ids';

/** Posts that were never read, between two exclusive ids. With no `sinceId`, all older ones. */
export interface Gap {
  untilId: string;
  sinceId: string | null;
}

/** Which of an account's posts were read, so that none is paid for twice. */
export interface Coverage {
  newestId: string | null;
  /** Newest first. */
  gaps: Gap[];
}

interface PageEdges {
  newestId: string | null;
  oldestId: string | null;
  nextToken: string | null;
}

/** The coverage after a page read from `gap`, or with none, from the top. */
export function withPage(before: Coverage | null, page: PageEdges, gap?: Gap): Coverage {
  if (before && !gap && !page.newestId) return before;
  const { newestId = null, gaps = [] } = before ?? {};
  const sinceId = gap ? gap.sinceId : newestId;
  const rest = page.nextToken && page.oldestId ? [{ untilId: page.oldestId, sinceId }] : [];
  return gap
    ? { newestId, gaps: [...rest, ...gaps.slice(1)] }
    : { newestId: page.newestId ?? newestId, gaps: [...rest, ...gaps] };
}

/** The coverage once every post older than `id` has been let go. */
export const endingAt = ({ newestId, gaps }: Coverage, id: string): Coverage => ({
  newestId,
  gaps: [...gaps.filter((gap) => compareIds(gap.untilId, id) > 0), { untilId: id, sinceId: null }],
});

/** Whether no gap lies above a post. A sample with a hole would misreport the account. */
export const isUnbroken = ({ gaps: [gap] }: Coverage, id: string) =>
  !gap || compareIds(id, gap.untilId) >= 0;
