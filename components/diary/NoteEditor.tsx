import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NoteText, ShownAnnotation } from '@/lib/diary/types';
import { describeFailure } from '@/locales/failures';
import { useKeepNoteDraftMutation, useSaveNoteMutation } from '@/store/diary';
import { confirm } from '@/store/overlays';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { DiaryPhoto } from './DiaryPhoto';

const NO_STATE = { selectFromResult: () => ({}) };

interface Props {
  start: NoteText;
  /** What is being edited. Absent for a new note. */
  annotation?: ShownAnnotation;
  autoFocus: boolean;
  onFocus: () => void;
  onClose: () => void;
}

export function NoteEditor({ start, annotation, onClose, ...focus }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [keepDraft] = useKeepNoteDraftMutation(NO_STATE);
  const [saveNote, { isLoading: saving }] = useSaveNoteMutation();
  const body = typed ?? start.body;
  const photo = annotation?.kind === 'image' ? annotation : null;
  const fail = (failure: unknown) => setError(describeFailure(failure));

  function type(text: string) {
    setTyped(text);
    keepDraft({ ...start, body: text })
      .unwrap()
      .then(() => setError(null), fail);
  }

  async function cancel() {
    const untouched = body.trim() === (annotation?.body ?? '');
    const question = {
      title: t('diary.note.discardTitle'),
      message: t('diary.note.discardMessage'),
      label: t('diary.note.discard'),
    };
    if (untouched || (await confirm(question)))
      await keepDraft({ ...start, body: '' })
        .unwrap()
        .then(onClose, fail);
  }

  return (
    <View className="gap-2">
      {photo && <DiaryPhoto photo={photo} />}
      <Field
        {...focus}
        multiline
        hideLabel
        label={t(photo ? 'diary.photo.caption' : 'diary.note.label')}
        placeholder={t(photo ? 'diary.photo.placeholder' : 'diary.note.placeholder')}
        scrollEnabled={false}
        readOnly={saving}
        value={body}
        onChangeText={type}
        error={error}
      />
      <View className="flex-row flex-wrap justify-end gap-1.5">
        <Button compact variant="quiet" label={t('common.cancel')} onPress={cancel} />
        <Button
          compact
          label={t('common.save')}
          busy={saving}
          disabled={!photo && body.trim() === ''}
          onPress={() =>
            saveNote({ ...start, body })
              .unwrap()
              .then(onClose, fail)
          }
        />
      </View>
    </View>
  );
}
