import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { FeedView } from '@/db/timeline/read';
import { useAccount } from '@/hooks/useAccount';
import { useReading } from '@/hooks/useFeed';
import { useBottomInset } from '@/hooks/useLayout';
import { useOnScreen, useOpenBeside } from '@/hooks/usePanes';
import type { Observable } from '@/lib/observable';
import type { TimelineFilter } from '@/lib/timeline/filter';
import { gapIdOf, nearestRow, openingOf, rowKind, type Feed, type Row } from '@/lib/timeline/rows';
import { primeAround, useLoadOlderMutation } from '@/store/timeline';
import { List } from '../ui/List';
import type { ListHandle } from '../ui/List/types';
import { Text } from '../ui/Text';
import { ContinuePill } from './ContinuePill';
import { FeedEnd } from './FeedEnd';
import { GapRow } from './GapRow';
import { NewPostsPill } from './NewPostsPill';
import { PostRow } from './PostRow';
import { useFeedKeys } from './useFeedKeys';
import { usePlaceKeeping } from './usePlaceKeeping';
import { useReadMarking } from './useReadMarking';

/** Cards are loaded this many at a time, a few blocks ahead of the scroll. */
const BLOCK = 20;

const keyOf = (row: Row) => row;

interface Props {
  feed: Feed;
  filter: TimelineFilter;
  view: FeedView;
  unread: Observable<ReadonlySet<string>>;
  openAtUnread: boolean;
  refreshing: boolean;
  onRefresh: () => void;
}

export function FeedList({
  feed,
  filter,
  view: { rows, hasOlder },
  unread,
  openAtUnread,
  ...refresh
}: Props) {
  const context = useAccount();
  const reading = useReading(feed);
  const list = useRef<ListHandle>(null);
  const onScreen = useOnScreen();
  const [opening] = useState(() =>
    openingOf(rows, reading.place(), openAtUnread ? unread.get() : new Set()),
  );
  const [loadOlder, older] = useLoadOlderMutation();
  const selected = useFeedKeys(list, rows, useOpenBeside('Post')?.id, onScreen);
  const bottom = useBottomInset() + 26;
  const recordPlace = usePlaceKeeping(reading, list);
  const readMarking = useReadMarking(reading, unread, onScreen);

  const newestFirst = filter.groupBy === 'none' && !filter.oldestFirst;

  const block = useRef(-1);
  function loadAhead({ index }: { index: number }) {
    const reached = Math.round(index / BLOCK);
    if (reached !== block.current) void primeAround(context, rows, reached * BLOCK, 2 * BLOCK);
    block.current = reached;
  }
  // A row that is drawn already keeps the callbacks that it was drawn with.
  const latestRows = useRef(rows);
  useEffect(() => {
    latestRows.current = rows;
    const top = rows.indexOf(list.current?.rowsInView()[0]?.key ?? '');
    void primeAround(context, rows, top, 2 * BLOCK);
  }, [context, rows]);

  const jumpTo = (key: string) => list.current?.scrollToRow(key, 8);

  // Each page is billed, so only a scroll to the old end loads one unasked.
  function onEndReached() {
    if (newestFirst && hasOlder && !older.isLoading && list.current?.isScrolled())
      void loadOlder(feed);
  }

  /** A reader who has yet to reach the top came to the gap from below, so that side stays still. */
  function holdReadSide(gap: Row) {
    const current = latestRows.current;
    const below = current[current.indexOf(gap) + 1];
    if (below && newestFirst && reading.newestSeen.get() !== current[0]) list.current?.hold(below);
  }

  function renderRow({ item: row }: { item: Row }) {
    const type = rowKind(row);
    if (type === 'gap')
      return (
        <GapRow key={row} feed={feed} untilId={gapIdOf(row)} onFill={() => holdReadSide(row)} />
      );
    if (type === 'post') return <PostRow id={row} unreadIds={unread} selected={row === selected} />;
    return (
      <Text
        role="heading"
        aria-level={2}
        variant="name"
        tone="accent"
        className="self-start px-3 pb-2 pt-3"
      >
        {row}
      </Text>
    );
  }

  const newPosts = <NewPostsPill feed={feed} oldestFirst={filter.oldestFirst} onJump={jumpTo} />;
  const end = (
    <FeedEnd
      hasOlder={hasOlder}
      loading={older.isLoading}
      error={older.error}
      onLoad={() => void loadOlder(feed)}
    />
  );
  return (
    <View className="flex-1">
      <List
        ref={list}
        underMainButton
        data={rows}
        extraData={selected}
        keyExtractor={keyOf}
        getItemType={rowKind}
        renderItem={renderRow}
        showImmediately
        holdsPlace
        opening={opening}
        onRest={recordPlace}
        dwell={readMarking}
        onFirstVisibleItemChanged={loadAhead}
        onEndReached={onEndReached}
        onEndReachedThreshold={3}
        ListHeaderComponent={filter.oldestFirst ? end : null}
        ListFooterComponent={filter.oldestFirst ? null : end}
        {...refresh}
      />
      <View pointerEvents="box-none" className="absolute inset-x-3 top-2 items-center gap-2">
        {!filter.oldestFirst && newPosts}
        {feed === 'home' && <ContinuePill onJump={(id) => jumpTo(nearestRow(rows, id) ?? id)} />}
      </View>
      {filter.oldestFirst && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-24 items-center"
          style={{ bottom }}
        >
          {newPosts}
        </View>
      )}
    </View>
  );
}
