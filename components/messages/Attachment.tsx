import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/hooks/useAccount';
import { pictureUrl } from '@/lib/post/pictures';
import type { Media } from '@/lib/post/types';
import { describeFailure, isOffline } from '@/locales/failures';
import { useMessagePhotoQuery } from '@/store/messages';
import { viewMedia } from '@/store/overlays';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Spinner } from '../ui/Spinner';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const FRAME =
  'min-h-44 w-60 max-w-full items-center justify-center overflow-hidden rounded-card bg-control';

export function Attachment({ media }: { media: Media }) {
  const { t } = useTranslation();
  const { alt, kind } = media;
  const { currentData: url, error, isFetching, refetch } = useMessagePhotoQuery(media.url);
  const reconnected = useOnline() && isOffline(error);
  useEffect(() => {
    if (reconnected) void refetch();
  }, [reconnected, refetch]);

  if (url)
    return (
      <Tap
        label={alt || t(kind === 'photo' ? 'messages.photo' : 'messages.video')}
        onPress={() => viewMedia([{ ...media, url }], 0)}
        className={FRAME}
      >
        <Picture uri={pictureUrl(url, 'small')} className="absolute size-full" />
        {kind !== 'photo' && <Icon name="play-circle" size={48} tone="onPicture" />}
      </Tap>
    );
  if (!error || isFetching)
    return (
      <View className={FRAME}>
        <Spinner />
      </View>
    );
  return (
    <View className={`${FRAME} gap-2 p-3`}>
      <Icon name="image-outline" size={24} tone="muted" />
      <Text variant="small" className="text-center">
        {t('messages.photoFailed', { reason: describeFailure(error) })}
      </Text>
      <Button compact label={t('common.retry')} onPress={() => void refetch()} />
    </View>
  );
}
