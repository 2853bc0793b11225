import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShownAnnotation } from '@/lib/diary/types';
import { formatTime } from '@/locales/format';
import { useDeleteAnnotationMutation } from '@/store/diary';
import { confirm, showFailure } from '@/store/overlays';
import { RichText } from '../post/RichText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { DiaryPhoto } from './DiaryPhoto';

interface Props {
  annotation: ShownAnnotation;
  onEdit: () => void;
}

export function AnnotationCard({ annotation, onEdit }: Props) {
  const { t } = useTranslation();
  const [deleteAnnotation] = useDeleteAnnotationMutation();
  const { id, body, createdAt } = annotation;
  const noun = annotation.kind === 'image' ? 'photo' : 'note';

  async function askToDelete() {
    const sure = await confirm({
      title: t(`diary.${noun}.deleteTitle`),
      message: t('diary.note.deleteMessage'),
      label: t(`diary.${noun}.delete`),
    });
    if (sure) await deleteAnnotation(id).unwrap().catch(showFailure);
  }

  return (
    <Card testID="annotation" className="p-2 pb-1">
      {noun === 'photo' && <DiaryPhoto photo={annotation} />}
      {body !== '' && <RichText selectable text={body} className="px-3 pt-2.5" />}
      <View className="flex-row items-center ps-3">
        <Text variant="micro" tone="muted" className="flex-1">
          {formatTime(createdAt, 'moment')}
        </Text>
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t(`diary.${noun}.edit`)}
          onPress={onEdit}
        />
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t(`diary.${noun}.delete`)}
          onPress={askToDelete}
        />
      </View>
    </Card>
  );
}
