import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAccount } from '@/hooks/useAccount';
import { useDraftEditor } from '@/hooks/useDraftEditor';
import { usePosting } from '@/hooks/usePosting';
import { usePostLocation } from '@/hooks/usePostLocation';
import { charactersLeft } from '@/lib/compose/counter';
import { isBlank, outgoingText } from '@/lib/compose/text';
import { MOST_PHOTOS, type DraftContent } from '@/lib/compose/types';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Input } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { AboveKeyboard } from '../ui/keyboard';
import { Screen } from '../ui/Screen';
import { Counter } from './Counter';
import { DraftPhotos } from './DraftPhotos';
import { DraftsButton } from './DraftsButton';
import { FootBar } from './FootBar';
import { LocationNote, LocationToggle } from './Location';
import { AnsweredPost } from './AnsweredPost';
import { SendFailure } from './SendFailure';

export function Composer({ initial }: { initial: DraftContent }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { editor, content, addPhotos, picking, canAddPhotos } = useDraftEditor(
    initial,
    MOST_PHOTOS,
  );
  const { post, discard, busy, failed } = usePosting(editor, initial);
  const { status, error, toggle, choosePlace } = usePostLocation(editor);
  const { text, photos, location, replyToId } = content;
  // A browser would put the caret before a reopened draft's text.
  const [caret, setCaret] = useState<{ start: number } | undefined>({ start: text.length });
  const left = charactersLeft(text);
  const blank = isBlank(content);
  const finding = status === 'finding';

  return (
    <Screen
      title={t(replyToId ? 'compose.replyTitle' : 'compose.title')}
      leading="close"
      actions={
        <Button
          compact
          label={t('compose.post')}
          busy={busy}
          disabled={outgoingText(text) === '' || left < 0 || picking || finding}
          onPress={post}
        />
      }
    >
      <AboveKeyboard>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-2xl self-center p-4"
        >
          {failed && <SendFailure draft={failed} onRetry={post} className="mb-4" />}
          {replyToId && <AnsweredPost postId={replyToId} />}
          <View className="flex-row gap-3">
            <Avatar uri={user.avatarUrl} size="small" />
            <View className="flex-1 gap-3">
              <Input
                multiline
                autoFocus
                scrollEnabled={false}
                label={t('compose.text')}
                placeholder={t(replyToId ? 'compose.replyPlaceholder' : 'compose.placeholder')}
                value={text}
                selection={caret}
                onFocus={() => setCaret(undefined)}
                readOnly={busy}
                onChangeText={(typed) => editor.change({ text: typed })}
                className="min-h-28 px-0 py-1.5 text-lead web:[field-sizing:content]"
              />
              <DraftPhotos editor={editor} photos={photos} locked={busy} />
            </View>
          </View>
        </ScrollView>
        <View className="w-full max-w-2xl self-center px-3.5 pb-2">
          <LocationNote
            status={status}
            error={error}
            location={location}
            onPress={busy ? undefined : choosePlace}
          />
        </View>
        <FootBar className="items-center">
          <IconButton
            icon="image-outline"
            label={t('compose.photos.add')}
            busy={picking}
            disabled={busy || !canAddPhotos}
            onPress={() => addPhotos('library')}
          />
          <IconButton
            icon="camera-outline"
            label={t('compose.photos.take')}
            disabled={busy || !canAddPhotos}
            onPress={() => addPhotos('camera')}
          />
          <LocationToggle value={finding || location !== null} disabled={busy} onChange={toggle} />
          {blank && !replyToId && <DraftsButton />}
          {!blank && (
            <IconButton
              icon="trash-outline"
              label={t('compose.drafts.discard')}
              disabled={busy}
              onPress={discard}
            />
          )}
          <Counter left={left} />
        </FootBar>
      </AboveKeyboard>
    </Screen>
  );
}
