import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useGo } from '@/hooks/useGo';
import type { DiaryFilter } from '@/lib/diary/types';
import { useCollectionsQuery } from '@/store/collections';
import { showMenu, type Menu } from '@/store/overlays';
import { Chip } from '../ui/Chip';

const PLAIN_KINDS = ['all', 'kept', 'notes'] as const;

interface Props {
  filter: DiaryFilter;
  onChange: (filter: DiaryFilter) => void;
}

export function FilterChips({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const { data: collections = [] } = useCollectionsQuery(undefined);
  const chosen = collections.find(({ id }) => filter.kind === 'collection' && id === filter.id);

  function chooseCollection() {
    const items: Menu['items'] = collections.map(({ id, name, type, posts }) => ({
      label: name,
      hint: t('diary.count', { count: posts }),
      icon: type === 'smart' ? 'sparkles' : 'albums',
      onPress: () => onChange({ kind: 'collection', id }),
    }));
    const first = {
      label: t('diary.filters.firstCollection'),
      icon: 'add',
      onPress: () => go('CollectionEditor'),
    } as const;
    showMenu({ title: t('diary.filters.collection'), items: items.length > 0 ? items : [first] });
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('diary.filters.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-3 py-2"
    >
      {filter.kind === 'anniversary' && (
        <Chip
          selected
          icon="calendar"
          label={t('diary.filters.anniversary')}
          onPress={() => onChange({ kind: 'all' })}
        />
      )}
      {PLAIN_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={t(`diary.filters.${kind}`)}
          selected={filter.kind === kind}
          onPress={() => onChange({ kind })}
        />
      ))}
      <Chip
        label={chosen?.name ?? t('diary.filters.collection')}
        selected={filter.kind === 'collection'}
        onPress={chooseCollection}
      />
    </ScrollView>
  );
}
