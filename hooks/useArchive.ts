import { useMemo } from 'react';
import type { Post } from '@/lib/post/types';
import { i18n } from '@/locales/i18n';
import { archiveApi } from '@/store/archive';
import { confirm, overlays, showFailure, showToast, TOAST_MS, type Action } from '@/store/overlays';
import { useGo } from './useGo';
import { useRun, type Run } from './useRun';

const HOLD_MS = TOAST_MS + 1500;

const { archivePost, undoArchive, unarchivePost, undoUnarchive, deleteEntry } =
  archiveApi.endpoints;

const undoBy = (work: () => Promise<unknown>): Action => ({
  label: i18n.t('common.undo'),
  onPress: () => void work().catch(showFailure),
});

function createActions(run: Run, go: ReturnType<typeof useGo>) {
  async function archive(post: Post) {
    const saving = run(archivePost, { post, holdMs: HOLD_MS });
    // The toast does not wait for the disk. A failure takes its place.
    showToast({
      text: i18n.t('diary.archived'),
      icon: 'bookmark',
      action: undoBy(async () => {
        const done = await saving;
        return done && run(undoArchive, done);
      }),
    });
    if (await saving) return;
    overlays.toast.set(null);
    go('DiaryEntry', { postId: post.firstId });
  }

  /** Deletes an entry after a confirmation, and says whether it did. */
  async function remove(postId: string): Promise<boolean> {
    const sure = await confirm({
      title: i18n.t('diary.remove.title'),
      message: i18n.t('diary.remove.message'),
      label: i18n.t('diary.remove.action'),
    });
    if (!sure) return false;
    await run(deleteEntry, postId);
    showToast({ text: i18n.t('diary.remove.done'), icon: 'trash' });
    return true;
  }

  async function unarchive({ firstId }: Post) {
    const done = await run(unarchivePost, firstId);
    if (!done) return remove(firstId);
    showToast({
      text: i18n.t('diary.unarchived'),
      icon: 'bookmark-outline',
      action: undoBy(() => run(undoUnarchive, done)),
    });
  }

  return {
    archive: (post: Post) => void archive(post).catch(showFailure),
    unarchive: (post: Post) => void unarchive(post).catch(showFailure),
    remove: (postId: string) => remove(postId).catch(showFailure),
  };
}

/** Keeps posts and lets them go. It follows no state, so it never re-renders its caller. */
export function useArchive() {
  const run = useRun();
  const go = useGo();
  return useMemo(() => createActions(run, go), [run, go]);
}
