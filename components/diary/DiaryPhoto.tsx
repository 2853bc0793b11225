import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { ShownAnnotation } from '@/lib/diary/types';
import { viewMedia } from '@/store/overlays';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const FRAME = 'w-full overflow-hidden rounded-card bg-control';
const ASPECT = { usual: 4 / 3, tallest: 3 / 4, widest: 2 };

/** A photo keeps its own shape, within reason. A tap shows whatever the frame cuts off. */
function useShape(uri: string | null) {
  const [aspect, setAspect] = useState(ASPECT.usual);
  useEffect(() => {
    // The web's `getSize` takes callbacks only.
    if (uri)
      Image.getSize(
        uri,
        (width, height) => setAspect(width / height),
        () => setAspect(ASPECT.usual),
      );
  }, [uri]);
  return { aspectRatio: Math.min(ASPECT.widest, Math.max(ASPECT.tallest, aspect)) };
}

export function DiaryPhoto({ photo: { uri, body } }: { photo: ShownAnnotation }) {
  const { t } = useTranslation();
  const shape = useShape(uri);
  if (!uri)
    return (
      <View className={`items-center justify-center gap-2 px-6 ${FRAME}`} style={shape}>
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
    <Tap label={t('diary.photo.view')} onPress={view} className={FRAME} style={shape}>
      <Picture uri={uri} alt={t('diary.photo.label')} className="absolute size-full" />
    </Tap>
  );
}
