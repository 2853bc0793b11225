import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useArchive } from '@/hooks/useArchive';
import { useGo } from '@/hooks/useGo';
import type { OpenedEntry } from '@/lib/diary/types';
import { useCollectionIdsQuery, useCollectionsQuery } from '@/store/collections';
import { AssignSheet } from '../collections/AssignSheet';
import { Chip } from '../ui/Chip';

/** Where an entry is filed. */
export function EntryCollections({ entry: { postId, post, kept } }: { entry: OpenedEntry }) {
  const { t } = useTranslation();
  const go = useGo();
  const { archive } = useArchive();
  const [assigning, setAssigning] = useState(false);
  const { data: collections = [] } = useCollectionsQuery(undefined);
  const { data: ids = [] } = useCollectionIdsQuery(postId);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {collections
        .filter(({ id }) => ids.includes(id))
        .map(({ id, name, type }) => (
          <Chip
            key={id}
            label={name}
            icon={type === 'smart' ? 'sparkles' : 'albums'}
            tint="accent"
            onPress={() => go('Collection', { id })}
          />
        ))}
      <Chip icon="add" label={t('diary.entry.assign')} onPress={() => setAssigning(true)} />
      {!kept && (
        <Chip icon="bookmark-outline" label={t('diary.entry.keep')} onPress={() => archive(post)} />
      )}
      <AssignSheet postId={postId} open={assigning} onClose={() => setAssigning(false)} />
    </View>
  );
}
