import { useTranslation } from 'react-i18next';
import { CollectionCard } from '@/components/collections/CollectionCard';
import { NotSyncedYet } from '@/components/sync/NotSyncedYet';
import { Body } from '@/components/ui/Body';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { MainButton } from '@/components/ui/MainButton';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { useGo } from '@/hooks/useGo';
import { useCollectionsQuery } from '@/store/collections';
import { showFailure } from '@/store/overlays';
import { useRefreshMutation } from '@/store/refresh';

export default function CollectionsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const query = useCollectionsQuery(undefined);
  const [refreshAll, { isLoading: refreshing }] = useRefreshMutation();
  const refresh = () => void refreshAll(undefined).unwrap().catch(showFailure);
  return (
    <Screen
      title={t('collections.title')}
      subtitle={t('collections.subtitle')}
      actions={<RefreshButton busy={refreshing} onPress={refresh} />}
    >
      <MainButton icon="add" label={t('collections.new')} onPress={() => go('CollectionEditor')} />
      <Loaded query={query} shape="rows">
        {(collections) =>
          collections.length === 0 ? (
            <Body>
              <NotSyncedYet />
              <EmptyState
                icon="albums"
                title={t('collections.empty.title')}
                hint={t('collections.empty.hint')}
              />
            </Body>
          ) : (
            <List
              underMainButton
              data={collections}
              estimatedItemSize={124}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <CollectionCard collection={item} />}
              refreshing={refreshing}
              onRefresh={refresh}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
