import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { OpenedEntry } from '@/lib/diary/types';
import { useSavePhotoMutation } from '@/store/diary';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SectionTitle } from '../ui/Section';
import { Text } from '../ui/Text';
import { AnnotationCard } from './AnnotationCard';
import { NoteEditor } from './NoteEditor';

const NEW_NOTE = '';
const MOST_PHOTOS_AT_ONCE = 50;

/** What the user added to an entry, oldest first, and the ways to add more. */
export function Annotations({ entry: { postId, annotations, drafts } }: { entry: OpenedEntry }) {
  const { t } = useTranslation();
  const { pick, picking } = usePhotoPicker();
  const [savePhoto] = useSavePhotoMutation();
  // The text that an editor was opened with, or null once it is closed. A stored draft opens one too.
  const [chosen, setChosen] = useState<Record<string, string | null>>({});
  const setEditor = (id: string, text: string | null) =>
    setChosen((all) => ({ ...all, [id]: text }));

  const editors = {
    ...Object.fromEntries(drafts.map((draft) => [draft.annotationId, draft.body])),
    ...chosen,
  };
  // An editor outlives an annotation that another device deletes, and moves to the end.
  const ids = [...new Set([...annotations.map(({ id }) => id), ...Object.keys(editors)])];

  const addPhotos = (source: 'library' | 'camera') =>
    pick({ source, use: 'diary', most: MOST_PHOTOS_AT_ONCE }, ({ bytes }) =>
      savePhoto({ postId, bytes }).unwrap(),
    );

  return (
    <View className="gap-2.5 pt-2">
      <SectionTitle>{t('diary.entry.annotations')}</SectionTitle>
      {ids.map((id) => {
        const annotation = annotations.find((each) => each.id === id);
        const text = editors[id];
        return text == null ? (
          annotation && (
            <AnnotationCard
              key={id}
              annotation={annotation}
              onEdit={() => setEditor(id, annotation.body)}
            />
          )
        ) : (
          <NoteEditor
            key={id}
            start={{ postId, annotationId: id, body: text }}
            annotation={annotation}
            autoFocus={id in chosen}
            onFocus={() => setEditor(id, text)}
            onClose={() => setEditor(id, null)}
          />
        );
      })}
      <View className="flex-row items-center justify-end gap-1.5">
        {editors[NEW_NOTE] == null && (
          <Button
            compact
            icon="create"
            label={t('diary.note.add')}
            onPress={() => setEditor(NEW_NOTE, '')}
            className="flex-1"
          />
        )}
        <IconButton
          variant="soft"
          icon="image"
          label={t('diary.photo.add')}
          busy={picking}
          onPress={() => addPhotos('library')}
        />
        <IconButton
          variant="soft"
          icon="camera"
          label={t('diary.photo.take')}
          onPress={() => addPhotos('camera')}
        />
      </View>
      <View className="flex-row items-center justify-center gap-1.5 px-3 pt-1">
        <Icon name="lock-closed" size={12} />
        <Text variant="micro" tone="muted" className="shrink">
          {t('diary.entry.private')}
        </Text>
      </View>
    </View>
  );
}
