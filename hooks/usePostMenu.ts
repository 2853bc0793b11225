import { setStringAsync } from 'expo-clipboard';
import { permalink, readableLink } from '@/lib/post/addresses';
import { linksOf } from '@/lib/post/facts';
import type { Post } from '@/lib/post/types';
import { i18n } from '@/locales/i18n';
import { openLink } from '@/platform/links';
import { shareLink } from '@/platform/shareLink';
import { showFailure, showMenu, showToast, type Menu } from '@/store/overlays';
import { useAccount } from './useAccount';
import { useReactions } from './useReactions';
import { useSaveLink } from './useSaveLink';

async function copyLink(url: string) {
  if (await setStringAsync(url))
    showToast({ text: i18n.t('discussion.menu.copied'), icon: 'copy' });
  else showFailure({ kind: 'unexpected' });
}

/** Opens a post's "more" sheet. */
export function usePostMenu() {
  const { session, user } = useAccount();
  const { takeDown } = useReactions();
  const saveLink = useSaveLink();

  return (post: Post) => {
    const address = permalink(session.config().webUrl, post);
    const withAddress = (act: (url: string) => Promise<unknown>) => () =>
      void act(address).catch(showFailure);

    const items: Menu['items'] = [
      { icon: 'copy', label: i18n.t('discussion.menu.copy'), onPress: withAddress(copyLink) },
      { icon: 'open', label: i18n.t('discussion.menu.open'), onPress: withAddress(openLink) },
    ];
    if (shareLink) {
      const label = i18n.t('discussion.menu.share');
      items.unshift({ icon: 'share-social', label, onPress: withAddress(shareLink) });
    }
    for (const url of new Set(linksOf(post))) {
      const label = i18n.t('readLater.saveLink');
      items.push({ icon: 'reader', label, hint: readableLink(url), onPress: () => saveLink(url) });
    }
    if (post.author.id === user.id) {
      const label = i18n.t('discussion.menu.delete');
      items.push({ icon: 'trash', label, danger: true, onPress: () => takeDown(post) });
    }
    showMenu({ title: i18n.t('discussion.menu.title'), items });
  };
}
