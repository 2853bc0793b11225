import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/hooks/useAccount';
import { useLoadable } from '@/hooks/useLoadable';
import type { Media } from '@/lib/post/types';
import { Text } from '../ui/Text';
import { Slide } from './Slide';

const FILL = { width: '100%', height: '100%' } as const;

export function Player({ item }: { item: Media }) {
  const { t } = useTranslation();
  const online = useOnline();
  const source = useLoadable(item.videoUrl);
  const player = useVideoPlayer(source, (created) => {
    // The network keeps a GIF as a silent video.
    created.loop = item.kind === 'gif';
    created.muted = item.kind === 'gif';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  // The player is ready again after each seek, which must not undo a pause.
  const started = useRef(false);
  useEffect(() => {
    if (status !== 'readyToPlay' || started.current) return;
    started.current = true;
    player.play();
  }, [player, status]);

  if (source && status !== 'error') return <VideoView player={player} playsInline style={FILL} />;
  return (
    <View className="flex-1 items-center justify-center overflow-hidden">
      <Slide item={item} />
      <View role="alert" className="absolute mx-6 rounded-control bg-black/80 px-4 py-3">
        <Text tone="onPicture" className="text-center">
          {t(online ? 'discussion.viewer.cannotPlay' : 'failures.offline')}
        </Text>
      </View>
    </View>
  );
}
