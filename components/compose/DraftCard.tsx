import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraftActions } from '@/hooks/useDraftActions';
import { useGo } from '@/hooks/useGo';
import { useNow } from '@/hooks/useNow';
import { useOpenBeside } from '@/hooks/usePanes';
import { stageOf } from '@/lib/compose/draft';
import type { Draft } from '@/lib/compose/types';
import { formatAge } from '@/locales/format';
import { RichText } from '../post/RichText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { DraftPicture } from './DraftPicture';
import { SendFailure } from './SendFailure';

const STAGES = {
  writing: { icon: 'create', tint: 'muted' },
  queued: { icon: 'time', tint: 'warn' },
  sending: { icon: 'paper-plane', tint: 'accent' },
  failed: { icon: 'alert-circle', tint: 'danger' },
} as const;

export function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const go = useGo();
  const now = useNow();
  const { discard } = useDraftActions();
  const { id, conversationId, replyToId, text, photos } = draft;
  const stage = stageOf(draft);
  const kind = conversationId ? 'message' : replyToId ? 'reply' : 'post';
  const editing = useOpenBeside('Compose')?.draft === id;
  const selected = useOpenBeside('Conversation')?.id === conversationId || editing;
  const open = () =>
    conversationId ? go('Conversation', { id: conversationId }) : go('Compose', { draft: id });

  return (
    <Card testID="draft" selected={selected} className="mb-2 gap-1 p-3">
      <View className="flex-row items-center ps-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <Chip {...STAGES[stage]} label={t(`compose.drafts.stages.${stage}`)} />
          <Text variant="small" tone="muted">
            {t(`compose.drafts.kinds.${kind}`, { age: formatAge(draft.updatedAt, now) })}
          </Text>
        </View>
        <IconButton variant="plain" icon="create-outline" label={t('common.edit')} onPress={open} />
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('compose.drafts.discard')}
          // An open editor would save the draft again, without its photos.
          disabled={stage === 'sending' || selected}
          onPress={() => void discard(id)}
        />
      </View>
      <Tap
        label={text ? null : t('common.edit')}
        aria-current={selected}
        onPress={open}
        className="min-h-11 justify-center gap-2 px-2 pb-2"
      >
        {text ? <RichText text={text} numberOfLines={6} /> : null}
        {photos.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {photos.map((photo) => (
              <DraftPicture key={photo.key} photo={photo} className="size-14" />
            ))}
          </View>
        )}
      </Tap>
      {stage === 'failed' && <SendFailure draft={draft} />}
    </Card>
  );
}
