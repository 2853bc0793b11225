import { useTranslation } from 'react-i18next';
import { DraftCard } from '@/components/compose/DraftCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useGo } from '@/hooks/useGo';
import { useDraftsQuery } from '@/store/compose';

export default function DraftsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const query = useDraftsQuery();
  return (
    <Screen title={t('compose.drafts.title')} subtitle={t('compose.drafts.subtitle')}>
      <Loaded query={query} shape="rows">
        {(drafts) => (
          <List
            data={drafts}
            estimatedItemSize={130}
            keyExtractor={(draft) => draft.id}
            renderItem={({ item }) => <DraftCard draft={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="document-text"
                title={t('compose.drafts.emptyTitle')}
                hint={t('compose.drafts.emptyHint')}
                action={{ label: t('compose.title'), onPress: () => go('Compose') }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
