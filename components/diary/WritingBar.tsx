import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/useLayout';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useSavePhotoMutation } from '@/store/diary';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

const MOST_PHOTOS_AT_ONCE = 50;

interface Props {
  postId: string;
  onAddNote: () => void;
  onAddPhoto: () => void;
}

/** Stays in reach at the foot of an entry, however long the post. */
export function WritingBar({ postId, onAddNote, onAddPhoto }: Props) {
  const { t } = useTranslation();
  const { pick, picking } = usePhotoPicker();
  const [savePhoto] = useSavePhotoMutation();
  const paddingBottom = Math.max(useBottomInset(), 12);

  const addPhotos = (source: 'library' | 'camera') =>
    pick({ source, use: 'diary', most: MOST_PHOTOS_AT_ONCE }, ({ bytes }) => {
      onAddPhoto();
      return savePhoto({ postId, bytes }).unwrap();
    });

  return (
    <View className="items-center border-t border-edge bg-page pt-2.5" style={{ paddingBottom }}>
      <View className="w-full max-w-2xl flex-row items-center gap-1.5 px-3">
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
        <Button
          compact
          icon="create"
          label={t('diary.note.add')}
          onPress={onAddNote}
          className="flex-1"
        />
      </View>
    </View>
  );
}
