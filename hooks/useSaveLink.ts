import { useCallback } from 'react';
import { readableLink } from '@/lib/post/addresses';
import { describeFailure } from '@/locales/failures';
import { i18n } from '@/locales/i18n';
import { handToBrowser } from '@/platform/handoff';
import { secrets } from '@/platform/secrets';
import type { ReadLaterAccount } from '@/protocol/readLater';
import { overlays, showFailure, showMenu, showToast } from '@/store/overlays';
import { readLaterApi } from '@/store/readLater';
import { useGo } from './useGo';
import { useRun, type Run } from './useRun';

const { accountsToOffer, saveLink } = readLaterApi.endpoints;

async function offer(run: Run, openSettings: () => void, url: string) {
  const inBrowser = {
    icon: 'open-outline',
    label: i18n.t('readLater.openInBrowser'),
    onPress: () => void handToBrowser(url).catch(showFailure),
  } as const;

  async function saveTo(account: ReadLaterAccount) {
    const { handle, host } = account;
    showToast({ text: i18n.t('readLater.saving', { host }), icon: 'time' });
    try {
      await run(saveLink, { handle, url });
      showToast({ text: i18n.t('readLater.saved', { host }), icon: 'checkmark-circle' });
    } catch (error) {
      overlays.toast.set(null);
      showMenu({
        title: i18n.t('readLater.notSaved'),
        message: describeFailure(error),
        items: [
          { icon: 'refresh', label: i18n.t('common.retry'), onPress: () => void saveTo(account) },
          inBrowser,
        ],
      });
    }
  }

  const accounts = await run(accountsToOffer, secrets);
  const choices = accounts.map((account) => ({
    icon: 'library' as const,
    label: account.kind === 'other' ? account.host : i18n.t(`readLater.kinds.${account.kind}.name`),
    hint: account.kind === 'other' ? undefined : account.host,
    onPress: () => void saveTo(account),
  }));
  const connect = {
    icon: 'add',
    label: i18n.t('readLater.connectFirst'),
    onPress: openSettings,
  } as const;
  showMenu({
    title: i18n.t('readLater.saveLink'),
    message: readableLink(url),
    items: [...(choices.length > 0 ? choices : [connect]), inBrowser],
  });
}

/** Returns a function that asks which read-later account a link should go to, and saves it there. */
export function useSaveLink() {
  const run = useRun();
  const go = useGo();
  return useCallback(
    (url: string) => void offer(run, () => go('ReadLater'), url).catch(showFailure),
    [run, go],
  );
}
