import { useId, useState } from 'react';
import type { Target } from '@/lib/compose/draft';
import { createEditor } from '@/lib/compose/editor';
import type { DraftContent } from '@/lib/compose/types';
import { composeApi, useOpenDraftQuery } from '@/store/compose';
import { showFailure } from '@/store/overlays';
import { useObservable } from './useObservable';
import { usePhotoPicker } from './usePhotoPicker';
import { useRun } from './useRun';

const { saveDraft, keepDraftPhoto } = composeApi.endpoints;

/** What a new editor starts from. No two editors share the answer, which may be a fresh draft. */
export function useOpenedDraft(which: Target & { id?: string }) {
  const request = { ...which, editor: useId() };
  return useOpenDraftQuery(request);
}

/** The text and photos of a post or a message, saved as they change. */
export function useDraftEditor(initial: DraftContent, mostPhotos: number) {
  const run = useRun();
  const { pick, picking } = usePhotoPicker();
  const [editor] = useState(() =>
    createEditor(initial, (content) =>
      run(saveDraft, content).then(
        () => true,
        (error: unknown) => {
          showFailure(error);
          return false;
        },
      ),
    ),
  );
  const content = useObservable(editor.content);
  const room = mostPhotos - content.photos.length;

  const addPhotos = (source: 'library' | 'camera') =>
    void pick({ source, use: 'network', most: room }, async ({ bytes }) => {
      const photo = await run(keepDraftPhoto, bytes);
      editor.change({ photos: [...editor.content.get().photos, photo] });
    });

  return { editor, content, addPhotos, picking, canAddPhotos: room > 0 && !picking };
}
