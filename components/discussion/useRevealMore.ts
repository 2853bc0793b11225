import { useEffect, useRef } from 'react';
import type { DiscussionRow } from '@/lib/discussion/rows';
import type { DiscussionTab } from '@/lib/discussion/types';
import type { ListHandle } from '../ui/List/types';

/**
 * The network gives the newest replies first, so a further page lands above those that were read.
 * After `expectMore`, this goes to the first row that arrives, or the press would seem to do nothing.
 */
export function useRevealMore(rows: readonly DiscussionRow[], tab: DiscussionTab) {
  const list = useRef<ListHandle>(null);
  const known = useRef<Set<string>>(null);

  useEffect(() => {
    if (tab !== 'thread') known.current = null;
    const arrived = rows.find(({ key }) => known.current?.has(key) === false);
    if (!arrived) return;
    known.current = null;
    list.current?.scrollToRow(arrived.key, 8);
  }, [rows, tab]);

  return { list, expectMore: () => void (known.current = new Set(rows.map(({ key }) => key))) };
}
