import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useAccount';
import { useFilter, useUnread } from '@/hooks/useFeed';
import { createObservable } from '@/lib/observable';
import type { TimelineFilter } from '@/lib/timeline/filter';
import type { Feed } from '@/lib/timeline/rows';
import { useFeedQuery } from '@/store/timeline';
import { Body } from '../ui/Body';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState, Loading } from '../ui/Loaded';
import { FeedList } from './FeedList';
import type { FeedRefresh } from './useFeedRefresh';

interface Props {
  feed: Feed;
  refresh: FeedRefresh;
  onChangeFilters: () => void;
}

/** "Oldest first" opens at the oldest unread post; any other change of filter keeps the place. */
function useOpensAtUnread(filter: TimelineFilter) {
  const [last, setLast] = useState({ filter, atUnread: filter.oldestFirst });
  if (last.filter !== filter)
    setLast({ filter, atUnread: filter.oldestFirst && !last.filter.oldestFirst });
  return last.atUnread;
}

/** A feed's list, or the reason that it has none. */
export function FeedPane({ feed, refresh, onChangeFilters }: Props) {
  const { t } = useTranslation();
  const filter = useFilter();
  const online = useOnline();
  const openAtUnread = useOpensAtUnread(filter);
  const { currentData: view, error, refetch } = useFeedQuery({ feed, filter });

  // Rows follow this one by one, so that a read mark never re-renders the list.
  const unreadNow = useUnread(feed);
  const [unread] = useState(() => createObservable<ReadonlySet<string>>(unreadNow ?? new Set()));
  const [unreadKnown, setUnreadKnown] = useState(unreadNow !== undefined);
  useLayoutEffect(() => unread.subscribe(() => setUnreadKnown(true)), [unread]);
  useLayoutEffect(() => unreadNow && unread.set(unreadNow), [unread, unreadNow]);

  // Home is refreshed for us as the app opens; asking too is how a first fetch's failure is seen.
  const needsFetch = online && (feed === 'mentions' || view?.fetched === false);
  const fetchQuietly = useEffectEvent(refresh.quietly);
  useEffect(() => {
    if (needsFetch) fetchQuietly();
  }, [needsFetch]);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!view || !unreadKnown) return <Loading className="px-3 pt-2" />;
  if (view.rows.length > 0) {
    return (
      <FeedList
        key={JSON.stringify(filter)}
        {...{ feed, filter, view, unread, openAtUnread }}
        refreshing={refresh.pulled}
        onRefresh={refresh.pull}
      />
    );
  }
  if (!view.fetched && online && !refresh.error) return <Loading className="px-3 pt-2" />;
  return (
    <Body>
      {!view.fetched ? (
        <ErrorState
          error={online ? refresh.error : { kind: 'offline' }}
          onRetry={refresh.quietly}
        />
      ) : view.hiddenCount > 0 ? (
        <EmptyState
          icon="funnel"
          title={t('timeline.filtered.title')}
          hint={t('timeline.filtered.hint', { count: view.hiddenCount })}
          action={{ label: t('timeline.filtered.action'), onPress: onChangeFilters }}
        />
      ) : (
        <EmptyState
          icon={feed === 'home' ? 'home' : 'at'}
          title={t(`timeline.empty.${feed}.title`)}
          hint={t(`timeline.empty.${feed}.hint`)}
        />
      )}
    </Body>
  );
}
