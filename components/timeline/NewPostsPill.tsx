import { useTranslation } from 'react-i18next';
import { useReading, useUnreadRows } from '@/hooks/useFeed';
import { useObservable } from '@/hooks/useObservable';
import { compareIds } from '@/lib/post/ids';
import { newestOf, oldestOf, type Feed } from '@/lib/timeline/rows';
import { Pill } from './Pill';

interface Props {
  feed: Feed;
  oldestFirst: boolean;
  onJump: (id: string) => void;
}

/** Counts the unread posts that arrived after the newest one the reader has had on screen. */
export function NewPostsPill({ feed, oldestFirst, onJump }: Props) {
  const { t } = useTranslation();
  const reading = useReading(feed);
  const seen = useObservable(reading.newestSeen);
  const fresh = useUnreadRows(feed).filter((id) => seen && compareIds(id, seen) > 0);
  const target = oldestFirst ? oldestOf(fresh) : newestOf(fresh);
  if (!target) return null;
  return (
    <Pill
      icon={oldestFirst ? 'arrow-down' : 'arrow-up'}
      label={t('timeline.new', { count: fresh.length })}
      onPress={() => {
        reading.see(target);
        onJump(target);
      }}
    />
  );
}
