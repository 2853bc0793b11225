import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/hooks/useAccount';
import { useDraftActions } from '@/hooks/useDraftActions';
import { useDraftEditor, useOpenedDraft } from '@/hooks/useDraftEditor';
import { emptyDraft } from '@/lib/compose/draft';
import { isBlank } from '@/lib/compose/text';
import type { DraftContent } from '@/lib/compose/types';
import { LONGEST_MESSAGE } from '@/lib/messages/types';
import { showFailure } from '@/store/overlays';
import { DraftPhotos } from '../compose/DraftPhotos';
import { FootBar } from '../compose/FootBar';
import { Banner } from '../ui/Banner';
import { Input } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

const PHOTOS_PER_MESSAGE = 1;

export function MessageField({ conversationId }: { conversationId: string }) {
  const { currentData: initial } = useOpenedDraft({ conversationId });
  return initial ? <OpenField key={initial.id} initial={initial} /> : null;
}

function OpenField({ initial }: { initial: DraftContent }) {
  const { t } = useTranslation();
  const { newId } = useAccount();
  const { enqueue, deliver } = useDraftActions();
  const { editor, content, addPhotos, picking, canAddPhotos } = useDraftEditor(
    initial,
    PHOTOS_PER_MESSAGE,
  );
  const over = content.text.length - LONGEST_MESSAGE;

  /** The field clears at once, for the next message. It gets this one back if the disk refuses it. */
  async function send() {
    if (isBlank(editor.content.get())) return;
    const settled = editor.settled();
    editor.content.set(emptyDraft(newId(), initial));
    const message = await settled;
    await enqueue(message).catch((error: unknown) => {
      editor.content.set({ ...message, text: message.text + editor.content.get().text });
      throw error;
    });
    await deliver(message);
  }

  return (
    <FootBar className="items-end">
      <IconButton
        icon="image-outline"
        label={t('compose.photos.add')}
        busy={picking}
        disabled={!canAddPhotos}
        onPress={() => addPhotos('library')}
      />
      <View className="flex-1 gap-2 px-1">
        <DraftPhotos editor={editor} photos={content.photos} />
        {over > 0 && (
          <Banner
            icon="alert-circle"
            tint="danger"
            text={t('compose.charactersOver', { count: over })}
          />
        )}
        <Input
          multiline
          label={t('messages.text')}
          placeholder={t('messages.placeholder')}
          value={content.text}
          onChangeText={(text) => editor.change({ text })}
          className="max-h-36 min-h-11 rounded-card border border-rule bg-card px-4 py-2.5 text-body focus:border-accent-ink web:[field-sizing:content]"
        />
      </View>
      <IconButton
        icon="arrow-up"
        variant="primary"
        label={t('messages.send')}
        disabled={isBlank(content) || over > 0 || picking}
        onPress={() => void send().catch(showFailure)}
      />
    </FootBar>
  );
}
