import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CollectionSummary } from '@/db/collections/read';
import { useGo } from '@/hooks/useGo';
import { EntryList } from '../diary/EntryList';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { looksOf } from './looks';
import { MatchFooter } from './MatchFooter';
import { OfferCard } from './OfferCard';
import { RuleCard } from './RuleCard';
import { RunNotices } from './RunNotices';
import { useCollectionActions } from './useCollectionActions';

export function CollectionDetail({
  collection,
}: {
  collection: CollectionSummary & { offered: number };
}) {
  const { t } = useTranslation();
  const go = useGo();
  const { removePost, showOptions, busy } = useCollectionActions(collection);
  const { id, name, type, posts, offered } = collection;
  const openDiary = { label: t('collections.detail.empty.openDiary'), onPress: () => go('Diary') };
  return (
    <Screen
      named
      title={name}
      subtitle={t('collections.posts', { count: posts })}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('collections.editor.editTitle')}
            onPress={() => go('CollectionEditor', { id })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            busy={busy}
            onPress={showOptions}
          />
        </>
      }
    >
      <EntryList
        filter={{ kind: 'collection', id }}
        header={
          type === 'smart' ? (
            <View className="gap-2 pb-2">
              <RuleCard collection={collection} />
              <RunNotices collection={collection} />
              {offered > 0 && <OfferCard id={id} count={offered} />}
            </View>
          ) : undefined
        }
        empty={
          <EmptyState
            icon={looksOf(collection).icon}
            title={t('collections.detail.empty.title')}
            hint={t(`collections.detail.empty.${type}`)}
            action={type === 'manual' ? openDiary : undefined}
          />
        }
        renderFooter={({ postId, matchedTerms, imported }) => (
          <MatchFooter
            imported={imported}
            terms={matchedTerms}
            onRemove={() => removePost(postId)}
          />
        )}
      />
    </Screen>
  );
}
