import { useTranslation } from 'react-i18next';
import type { Collection } from '@/db/schema/collections';
import { useGo } from '@/hooks/useGo';
import { isImported } from '@/lib/transfer/imports';
import {
  useDeleteCollectionMutation,
  useRemoveFromCollectionMutation,
  useRestoreToCollectionMutation,
} from '@/store/collections';
import { showFailure, showMenu, showToast, type Menu } from '@/store/overlays';
import { useRefreshMutation } from '@/store/refresh';

export function useCollectionActions({ id, name, terms, type, state }: Collection) {
  const { t } = useTranslation();
  const go = useGo();
  const [deleteCollection, { isLoading: deleting }] = useDeleteCollectionMutation();
  const [remove] = useRemoveFromCollectionMutation();
  const [restore] = useRestoreToCollectionMutation();
  const [refresh, { isLoading: refreshing }] = useRefreshMutation();

  async function removePost(postId: string) {
    const membership = { collectionId: id, postId };
    const { error } = await remove(membership);
    if (error) return showFailure(error);
    const undo = () => restore(membership).unwrap().catch(showFailure);
    showToast({
      text: t('collections.detail.removed'),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  const deletion = (withGathered: boolean): Menu['items'][number] => ({
    icon: withGathered ? 'trash' : 'trash-outline',
    danger: true,
    label: t(`collections.delete.${withGathered ? 'withPosts' : 'action'}`),
    hint: t(`collections.delete.${withGathered ? 'withPostsHint' : 'keepHint'}`),
    async onPress() {
      const { error } = await deleteCollection({ id, withGathered });
      if (error) return showFailure(error);
      go('Collections');
      showToast({ text: t('collections.delete.done') });
    },
  });

  const askToDelete = () =>
    showMenu({
      title: t('collections.delete.title', { name }),
      message: t('collections.delete.message'),
      // A manual collection that has terms was once smart, and may hold gathered posts.
      items: (terms.length > 0 || isImported(id) ? [false, true] : [false]).map(deletion),
    });

  const refreshItem: Menu['items'][number] = {
    icon: 'refresh',
    label: t('common.refresh'),
    onPress: () => void refresh(undefined).unwrap().catch(showFailure),
  };

  const showOptions = () =>
    showMenu({
      title: name,
      items: [
        ...(type === 'smart' && state === 'active' ? [refreshItem] : []),
        {
          icon: 'share-outline',
          label: t('collections.detail.export'),
          onPress: () => go('Transfer', { collection: id }),
        },
        { icon: 'trash', label: t('common.delete'), danger: true, onPress: askToDelete },
      ],
    });

  return { removePost, showOptions, busy: deleting || refreshing };
}
