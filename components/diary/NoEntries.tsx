import { useTranslation } from 'react-i18next';
import { useGo } from '@/hooks/useGo';
import type { DiaryView } from '@/lib/diary/types';
import { useSyncProgressQuery } from '@/store/sync';
import { NotSyncedYet } from '../sync/NotSyncedYet';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from '../ui/Loaded';

const ICONS = {
  all: 'bookmark',
  kept: 'bookmark',
  notes: 'create',
  collection: 'albums',
  anniversary: 'calendar',
  search: 'search',
} as const;

export function NoEntries({ filter, query, onShowAll }: DiaryView & { onShowAll: () => void }) {
  const { t } = useTranslation();
  const go = useGo();
  const cause = query ? 'search' : filter.kind;
  const fetching = useSyncProgressQuery().data != null;
  if (fetching && cause === 'all') return <Loading className="" />;

  const widen =
    query && filter.kind !== 'all'
      ? { label: t('diary.empty.searchAll'), onPress: onShowAll }
      : undefined;
  return (
    <>
      <NotSyncedYet />
      <EmptyState
        icon={ICONS[cause]}
        title={t(`diary.empty.${cause}.title`)}
        hint={t(`diary.empty.${cause}.hint`)}
        action={
          cause === 'all' ? { label: t('diary.menu.import'), onPress: () => go('Transfer') } : widen
        }
      />
    </>
  );
}
