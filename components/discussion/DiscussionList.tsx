import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { DiscussionState } from '@/hooks/useDiscussion';
import { rowsOf, type DiscussionRow } from '@/lib/discussion/rows';
import type { Discussion } from '@/lib/discussion/types';
import { LivePost } from '../post/LivePost';
import { List } from '../ui/List';
import { Segments } from '../ui/Segments';
import { DiscussionEnd } from './DiscussionEnd';
import { FocusedPost } from './FocusedPost';
import { Linked, ReplyRow, ThreadStart } from './ThreadRows';
import { useRevealMore } from './useRevealMore';

const TABS = ['thread', 'reactions'] as const;

/** The share of the window that earlier posts take above the opened one. */
const PEEK = 1 / 3;

/** Ancestors arrive under the first row, so holding that one still would push the rest away. */
const holdsPlace = (row: DiscussionRow) => row.type !== 'start';

interface Props {
  discussion: Discussion;
  state: DiscussionState;
}

function RowContent({ row, discussion, state }: Props & { row: DiscussionRow }) {
  const { t } = useTranslation();
  switch (row.type) {
    case 'start':
      return <ThreadStart discussion={discussion} loading={state.loading} />;
    case 'ancestor':
      return (
        <Linked>
          <LivePost post={row.post} inThread />
        </Linked>
      );
    case 'focus':
      return <FocusedPost post={row.post} absence={discussion.absence} />;
    case 'tabs':
      return (
        <Segments
          options={TABS.map((value) => ({ value, label: t(`discussion.${value}`) }))}
          value={state.tab}
          onChange={state.setTab}
          className="my-3"
        />
      );
    case 'reply':
      return <ReplyRow reply={row.reply} />;
    case 'reaction':
      return <LivePost post={row.post} />;
    case 'end':
      return <DiscussionEnd discussion={discussion} state={state} />;
  }
}

export function DiscussionList({ discussion, state }: Props) {
  const { height } = useWindowDimensions();
  const rows = rowsOf(discussion, state.tab);
  const [opensAt] = useState(() => rows.findIndex((row) => row.type === 'focus'));
  const { list, expectMore } = useRevealMore(rows, state.tab);
  function loadMore() {
    expectMore();
    return state.loadMore();
  }
  return (
    <List
      ref={list}
      data={rows}
      extraData={state}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      opening={opensAt > 0 ? { index: opensAt, offset: height * PEEK } : undefined}
      holdsPlace={holdsPlace}
      refreshing={state.refreshing}
      onRefresh={state.refresh}
      renderItem={({ item }) => (
        <View className="w-full max-w-2xl self-center">
          <RowContent row={item} discussion={discussion} state={{ ...state, loadMore }} />
        </View>
      )}
    />
  );
}
