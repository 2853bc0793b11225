import { useMemo } from 'react';
import { handOverAddress, pausedUntil } from '@/lib/compose/draft';
import type { Draft, DraftContent } from '@/lib/compose/types';
import { i18n } from '@/locales/i18n';
import { haptics } from '@/platform/haptics';
import type { Outcome } from '@/services/outbox/drafts';
import { composeApi } from '@/store/compose';
import { confirm, showFailure, showToast } from '@/store/overlays';
import { useAccount } from './useAccount';
import { continueOnX } from './useReactions';
import { useRun } from './useRun';

const { saveDraft, enqueueDraft, sendQueued, discardDraft } = composeApi.endpoints;

/** A failure is left out: it stays on its draft, beside Retry. */
export function announce({ unsent, withoutLocation }: Outcome) {
  if (unsent?.status === 'failed') return;
  if (unsent) {
    const until = pausedUntil(unsent);
    const text = until ? i18n.t('compose.queuedUntil', { until }) : i18n.t('compose.queuedOffline');
    return showToast({ text, icon: 'time' });
  }
  haptics.success();
  const text = i18n.t(withoutLocation ? 'compose.postedWithoutLocation' : 'compose.posted');
  showToast({ text, icon: 'checkmark-circle' });
}

export function useDraftActions() {
  const run = useRun();
  const { session, user } = useAccount();

  return useMemo(() => {
    async function discard(id: string) {
      const sure = await confirm(i18n.t('compose.drafts.confirmDiscard', { returnObjects: true }));
      if (sure) await run(discardDraft, id);
      return sure;
    }

    const enqueue = (content: DraftContent) => run(enqueueDraft, content);

    async function deliver({ id, conversationId }: DraftContent) {
      const outcome = await run(sendQueued, id);
      // A message shows its own state in the conversation.
      if (!conversationId) announce(outcome);
      return outcome;
    }

    return {
      enqueue,
      deliver,
      retry: (draft: Draft) =>
        void enqueue(draft)
          .then(() => deliver(draft))
          .catch(showFailure),
      unqueue: (draft: Draft) => run(saveDraft, draft).catch(showFailure),
      discard: (id: string) => discard(id).catch(showFailure),
      handOver(draft: Draft) {
        const address = handOverAddress(draft, session.config().webUrl, user.id);
        return address ? continueOnX(address) : null;
      },
    };
  }, [run, session, user]);
}
