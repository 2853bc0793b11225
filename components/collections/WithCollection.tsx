import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionSummary } from '@/db/collections/read';
import { useGo } from '@/hooks/useGo';
import { useCollectionQuery } from '@/store/collections';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';

interface Props {
  id: string;
  children: (collection: CollectionSummary & { offered: number }) => ReactNode;
}

/** Shows a screen about one collection, or else says that it is loading, failed or is gone. */
export function WithCollection({ id, children }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const query = useCollectionQuery(id);
  if (query.data) return children(query.data);
  return (
    <Screen title={t('collections.detail.title')}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="albums"
            title={t('collections.detail.gone.title')}
            hint={t('collections.detail.gone.hint')}
            action={{
              label: t('collections.detail.gone.action'),
              onPress: () => go('Collections'),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
