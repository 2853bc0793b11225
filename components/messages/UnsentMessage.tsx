import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraftActions } from '@/hooks/useDraftActions';
import { stageOf } from '@/lib/compose/draft';
import { outgoingText } from '@/lib/compose/text';
import type { Draft } from '@/lib/compose/types';
import { DraftPicture } from '../compose/DraftPicture';
import { SendFailure } from '../compose/SendFailure';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Bubble } from './Bubble';

/** `onUnqueued` is called when the message is ready to be edited in the field again. */
export function UnsentMessage({ draft, onUnqueued }: { draft: Draft; onUnqueued: () => void }) {
  const { t } = useTranslation();
  const { unqueue } = useDraftActions();
  const stage = stageOf(draft);
  return (
    <View className="w-full max-w-lg gap-1 self-end pb-3">
      <View testID="unsent-message" className="items-end gap-1 ps-12">
        {draft.photos.map((photo) => (
          <DraftPicture key={photo.key} photo={photo} className="h-44 w-60 max-w-full" />
        ))}
        <Bubble text={outgoingText(draft.text)} own />
        <Text variant="micro" tone={stage === 'failed' ? 'danger' : 'muted'} className="px-2">
          {t(`compose.drafts.stages.${stage}`)}
        </Text>
      </View>
      {stage === 'failed' && (
        <SendFailure draft={draft}>
          <Button
            compact
            className="grow"
            variant="onTint"
            label={t('common.edit')}
            onPress={() => void unqueue(draft).then(onUnqueued)}
          />
        </SendFailure>
      )}
    </View>
  );
}
