import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '@/lib/compose/editor';
import { isBlank } from '@/lib/compose/text';
import type { DraftContent } from '@/lib/compose/types';
import { useDraftQuery } from '@/store/compose';
import { showFailure, showToast } from '@/store/overlays';
import { announce, useDraftActions } from './useDraftActions';
import { useGo } from './useGo';

/** Posts what an editor holds. Compose closes once that is sent or queued, and stays if it fails. */
export function usePosting(editor: Editor, initial: DraftContent) {
  const { t } = useTranslation();
  const go = useGo();
  const navigation = useNavigation();
  const { enqueue, deliver, discard } = useDraftActions();
  const { data: stored } = useDraftQuery(initial.id);
  const [posting, setPosting] = useState(false);
  const finished = useRef(false);

  function finish() {
    finished.current = true;
    // The user may have left while the network was slow.
    if (navigation.isFocused()) go.back();
  }

  async function post() {
    const content = await editor.settled();
    await enqueue(content);
    const { unsent } = await deliver(content);
    if (unsent?.status === 'failed') setPosting(false);
    else finish();
  }

  // A queued draft can go out while it is open.
  const wentByItself = stored?.status === 'sent' && !posting;
  const onGone = useEffectEvent(() => {
    announce({ unsent: null, withoutLocation: false });
    finish();
  });
  useEffect(() => {
    if (wentByItself) onGone();
  }, [wentByItself]);

  const onLeave = useEffectEvent(() => {
    const content = editor.content.get();
    if (finished.current || posting || isBlank(content) || content === initial) return;
    void editor
      .stored()
      .then((kept) => kept && showToast({ text: t('compose.saved'), icon: 'document-text' }));
  });
  useEffect(() => () => onLeave(), []);

  return {
    busy: posting || stored?.status === 'sending',
    failed: !posting && stored?.status === 'failed' ? stored : null,
    discard: () => void discard(initial.id).then((gone) => gone && finish()),
    post() {
      setPosting(true);
      post().catch((error: unknown) => {
        setPosting(false);
        showFailure(error);
      });
    },
  };
}
