import { isSameMonth } from 'date-fns/isSameMonth';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DiaryFilter, ListedEntry } from '@/lib/diary/types';
import { formatTime } from '@/locales/format';
import { Banner } from '../ui/Banner';
import { List } from '../ui/List';
import type { ListHandle } from '../ui/List/types';
import { ErrorState, Loading } from '../ui/Loaded';
import { SectionTitle } from '../ui/Section';
import { EntryCard } from './EntryCard';
import { useEntries } from './useEntries';

interface Props {
  filter: DiaryFilter;
  query?: string;
  header?: ReactNode;
  empty: ReactElement;
  renderFooter?: (entry: ListedEntry) => ReactNode;
}

/** Entries, read from the database a page at a time. */
export function EntryList({ filter, query = '', header, empty, renderFooter }: Props) {
  const { t } = useTranslation();
  const list = useRef<ListHandle>(null);
  const view = JSON.stringify([filter, query]);
  useEffect(() => list.current?.scrollTo({ y: 0 }), [view]);

  // At the top, new entries show as they come. Further down, they must not move what is being read.
  const [place, setPlace] = useState<{ view: string; postIds: string[] } | null>(null);
  if (place && place.view !== view) setPlace(null);
  function notePlace() {
    const postIds = list.current?.rowsInView().map(({ key }) => key) ?? [];
    setPlace(list.current?.isScrolled() ? { view, postIds } : null);
  }
  const { pages, error, refetch, loadMore } = useEntries({ filter, query }, place?.postIds ?? []);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!pages) return <Loading />;

  const entries = pages.flatMap((page) => page.entries);
  const rows = entries.map((entry, index) => {
    const above = entries[index - 1];
    // A collection is in the order of its own additions, which months of archiving would not follow.
    const opensMonth =
      filter.kind !== 'collection' && !(above && isSameMonth(above.archivedAt, entry.archivedAt));
    return { entry, opensMonth };
  });

  return (
    <List
      ref={list}
      data={rows}
      extraData={renderFooter}
      keyExtractor={({ entry }) => entry.postId}
      renderItem={({ item: { entry, opensMonth } }) => (
        <View>
          {opensMonth && (
            <SectionTitle className="pb-2.5 pt-2">
              {formatTime(entry.archivedAt, 'month')}
            </SectionTitle>
          )}
          <EntryCard entry={entry} query={query} renderFooter={renderFooter} />
        </View>
      )}
      holdsPlace={place !== null}
      onRest={notePlace}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <>
          {header}
          {pages[0]?.catchingUp && (
            <Banner icon="hourglass" text={t('diary.catchingUp')} className="mb-2" />
          )}
        </>
      }
      ListEmptyComponent={empty}
    />
  );
}
