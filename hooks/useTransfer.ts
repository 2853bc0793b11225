import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobState } from '@/lib/transfer/types';
import { exportFolder, handOverExport } from '@/platform/files/exportFolder';
import { pickZip } from '@/platform/files/pick';
import type { IncomingFile } from '@/platform/files/types';
import { haptics } from '@/platform/haptics';
import { keepingAwake } from '@/platform/keepAwake';
import type { ArchiveSource } from '@/services/transfer/import/xArchive';
import { showFailure, showToast } from '@/store/overlays';
import { cancelJob, currentJob, transfer } from '@/store/transfer';
import { useAccount } from './useAccount';
import { useGo } from './useGo';
import { useObservable } from './useObservable';
import { useRun } from './useRun';

const handOver = () => handOverExport().catch(showFailure);

/** The job that is running or has ended. Its report goes once the user has seen it and left. */
export function useTransferJob() {
  const account = useAccount();
  const { state } = currentJob(account);
  useEffect(
    () => () => {
      if (state.get()?.outcome) state.set(null);
    },
    [state],
  );
  return {
    job: useObservable(state),
    onCancel: () => cancelJob(account),
    onDismiss: () => state.set(null),
    onHandOver: handOver,
  };
}

export function useTransfer() {
  const { t } = useTranslation();
  const { signal, foreground } = useAccount();
  const navigation = use(NavigationContainerRefContext);
  const go = useGo();
  const run = useRun();
  // A phone copies the chosen file before it answers, which takes a while for a large one.
  const [picking, setPicking] = useState(false);

  async function follow(job: Promise<JobState>) {
    const { kind, outcome } = await keepingAwake(job);
    if (signal.aborted) return;
    if (outcome === 'done') haptics.success();
    if (navigation?.getCurrentRoute()?.name !== 'Transfer')
      showToast({
        text: t(`transfer.job.${outcome === 'done' ? 'done' : 'stopped'}.${kind}`),
        action: { label: t('transfer.job.view'), onPress: () => go('Transfer') },
      });
    else if (kind === 'export' && outcome === 'done' && foreground.get()) await handOver();
  }

  async function followFile(start: (file: IncomingFile) => Promise<JobState>) {
    setPicking(true);
    const file = await pickZip().finally(() => setPicking(false));
    if (file) await follow(start(file)).finally(file.close);
  }

  return {
    picking,
    exportDiary: (collectionId?: string) =>
      follow(run(transfer.exportDiary, { folder: exportFolder, collectionId })).catch(showFailure),
    restore: () => followFile((file) => run(transfer.restoreDiary, file)).catch(showFailure),
    importBookmarks: (most: number | null) =>
      follow(run(transfer.importBookmarks, most)).catch(showFailure),
    importXArchive: (...sources: ArchiveSource[]) =>
      followFile((file) => run(transfer.importXArchive, { file, sources })).catch(showFailure),
  };
}
