import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '@/lib/compose/editor';
import { isBlank } from '@/lib/compose/text';
import { useDraftQuery } from '@/store/compose';
import { showFailure, showToast } from '@/store/overlays';
import { announce, useDraftActions } from './useDraftActions';
import { useNavigation } from '@react-navigation/native';
import { useGo } from './useGo';

/** Posts what an editor holds. Compose closes once that is sent or queued, and stays if it fails. */
export function usePosting(editor: Editor, id: string) {
  const { t } = useTranslation();
  const go = useGo();
  const navigation = useNavigation();
  const { enqueue, deliver, discard } = useDraftActions();
  const { data: stored } = useDraftQuery(id);
  const [posting, setPosting] = useState(false);
  const wasSending = useRef(false);
  const [opened] = useState(editor.content.get);

  // The user may have left while the network was slow.
  const close = () => navigation.isFocused() && go.back();

  async function post() {
    const content = await editor.settled();
    await enqueue(content);
    const { unsent } = await deliver(content);
    if (unsent?.status === 'failed') setPosting(false);
    else close();
  }

  // A queued draft can go out while it is open.
  const onGone = useEffectEvent(() => {
    if (posting || isBlank(editor.content.get())) return;
    setPosting(true);
    announce({ unsent: null, withoutLocation: false });
    close();
  });
  useEffect(() => {
    if (stored === null && wasSending.current) onGone();
    wasSending.current = Boolean(stored?.queuedAt);
  }, [stored]);

  const onLeave = useEffectEvent(() => {
    const content = editor.content.get();
    if (posting || isBlank(content) || content === opened) return;
    const action = { label: t('compose.drafts.discard'), onPress: () => discard(id) };
    showToast({ text: t('compose.saved'), icon: 'document-text', action });
  });
  useEffect(() => () => onLeave(), []);

  return {
    busy: posting || stored?.status === 'sending',
    failed: !posting && stored?.status === 'failed' ? stored : null,
    post() {
      setPosting(true);
      post().catch((error: unknown) => {
        setPosting(false);
        showFailure(error);
      });
    },
  };
}
