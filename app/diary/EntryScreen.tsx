import { useTranslation } from 'react-i18next';
import { EntryPage } from '@/components/diary/EntryPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useArchive } from '@/hooks/useArchive';
import { useGo } from '@/hooks/useGo';
import { useEntryQuery } from '@/store/diary';

export default function EntryScreen({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const { remove } = useArchive();
  // Drafts are stored without an announcement, so a cached entry may lack the latest.
  const opened = useEntryQuery(postId, { refetchOnMountOrArgChange: true });
  const post = opened.data?.entry?.post;

  async function deleteAndLeave() {
    if (await remove(postId)) go.back();
  }

  return (
    <Screen
      title={t('diary.entry.title')}
      subtitle={post && t('diary.entry.subtitle')}
      actions={
        post && (
          <>
            <IconButton
              icon="chatbubbles-outline"
              label={t('diary.entry.discussion')}
              onPress={() => go('Post', { id: post.id })}
            />
            <IconButton
              icon="trash-outline"
              label={t('diary.remove.action')}
              onPress={deleteAndLeave}
            />
          </>
        )
      }
    >
      <Loaded query={opened}>
        {({ entry }) =>
          entry ? (
            <EntryPage key={entry.postId} entry={entry} />
          ) : (
            <EmptyState
              icon="bookmark"
              title={t('diary.entry.goneTitle')}
              hint={t('diary.entry.goneHint')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
