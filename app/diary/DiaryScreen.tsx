import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryList } from '@/components/diary/EntryList';
import { FilterChips } from '@/components/diary/FilterChips';
import { NoEntries } from '@/components/diary/NoEntries';
import { OnThisDay } from '@/components/diary/OnThisDay';
import { FirstSyncBanner } from '@/components/sync/FirstSyncBanner';
import { SearchField } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useGo } from '@/hooks/useGo';
import type { DiaryFilter } from '@/lib/diary/types';
import { useEntryCountQuery } from '@/store/diary';
import { showMenu } from '@/store/overlays';

const ALL: DiaryFilter = { kind: 'all' };

export default function DiaryScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const [filter, setFilter] = useState(ALL);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const { data: count } = useEntryCountQuery();
  const narrowed = filter.kind !== 'all' || query !== '';

  const openMenu = () =>
    showMenu({
      title: t('diary.title'),
      items: [
        { label: t('diary.menu.export'), icon: 'share-outline', onPress: () => go('Transfer') },
        { label: t('diary.menu.import'), icon: 'download-outline', onPress: () => go('Transfer') },
      ],
    });

  return (
    <Screen
      title={t('diary.title')}
      subtitle={count ? t('diary.count', { count }) : t('diary.subtitle')}
      actions={
        <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />
      }
    >
      <SearchField
        label={t('diary.search')}
        value={typed}
        onChangeText={setTyped}
        className="px-3 pt-3"
      />
      <FilterChips filter={filter} onChange={setFilter} />
      <FirstSyncBanner className="mx-3 mb-2" />
      <EntryList
        filter={filter}
        query={query}
        header={!narrowed && <OnThisDay onOpen={setFilter} />}
        empty={<NoEntries filter={filter} query={query} onShowAll={() => setFilter(ALL)} />}
      />
    </Screen>
  );
}
