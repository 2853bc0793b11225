import { useEffect, useRef } from 'react';
import type { Observable } from '@/lib/observable';
import type { Row } from '@/lib/timeline/rows';
import type { Reading } from '@/services/timeline/reading';

const READ_AFTER = { share: 0.5, ms: 1000 };

/** A list's `dwell`, which marks a post read once half of it has been in the user's view for a second. */
export function useReadMarking(
  reading: Reading,
  unread: Observable<ReadonlySet<string>>,
  onScreen: boolean,
) {
  const viewed = useRef<Row[]>([]);
  const mark = useRef<(() => void) | null>(null);

  // The list also reports rows while it is covered. Their second starts again when it is back.
  useEffect(() => {
    if (!onScreen) return;
    const timer = setTimeout(() => {
      mark.current = () => reading.markRead(viewed.current.filter((row) => unread.get().has(row)));
      mark.current();
    }, READ_AFTER.ms);
    return () => {
      clearTimeout(timer);
      mark.current = null;
    };
  }, [onScreen, reading, unread]);

  function onChange(rows: Row[]) {
    viewed.current = rows;
    mark.current?.();
  }
  return { ...READ_AFTER, onChange };
}
