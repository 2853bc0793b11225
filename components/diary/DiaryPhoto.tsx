import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShownAnnotation } from '@/lib/diary/types';
import { viewMedia } from '@/store/overlays';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const FRAME = 'w-full overflow-hidden rounded-card bg-control';
const SHAPE = { aspectRatio: 4 / 3 };

export function DiaryPhoto({ photo: { uri, body } }: { photo: ShownAnnotation }) {
  const { t } = useTranslation();
  if (!uri)
    return (
      <View className={`items-center justify-center gap-2 px-6 ${FRAME}`} style={SHAPE}>
        <Icon name="cloud-download-outline" size={32} />
        <Text variant="label" tone="muted" className="text-center">
          {t('diary.photo.missing')}
        </Text>
      </View>
    );

  const view = () =>
    viewMedia(
      [{ kind: 'photo', url: uri, videoUrl: null, width: null, height: null, alt: body || null }],
      0,
    );
  return (
    <Tap label={t('diary.photo.view')} onPress={view} className={FRAME} style={SHAPE}>
      <Picture uri={uri} alt={t('diary.photo.label')} className="absolute size-full" />
    </Tap>
  );
}
