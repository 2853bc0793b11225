import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Media } from '@/lib/post/types';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { Player } from './Player';
import { Slides } from './Slides';

interface Props {
  media: Media[];
  index: number;
  onClose: () => void;
}

export default function Viewer({ media, index: first, onClose }: Props) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const [described, setDescribed] = useState(true);
  const item = media[index];
  const marginHorizontal = Math.max(left, right) + 12;

  return (
    <Overlay label={t('discussion.viewer.title')} onClose={onClose}>
      <StatusBar style="light" />
      <View
        className="flex-1 justify-between gap-2 bg-black"
        style={{ paddingTop: top + 12, paddingBottom: bottom + 12 }}
      >
        {!item?.videoUrl && (
          <View className="absolute inset-0">
            <Slides media={media} index={index} onIndexChange={setIndex} onClose={onClose} />
          </View>
        )}
        <View className="flex-row self-start" style={{ marginHorizontal }}>
          <IconButton
            variant="onPicture"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
          {item?.alt ? (
            <IconButton
              variant="onPicture"
              icon={described ? 'information-circle' : 'information-circle-outline'}
              label={t(`discussion.viewer.${described ? 'hide' : 'show'}Description`)}
              onPress={() => setDescribed(!described)}
            />
          ) : null}
        </View>
        {/* A video sits between the buttons, so that they never cover its own controls. */}
        {item?.videoUrl ? (
          <View className="flex-1">
            <Player key={index} item={item} />
          </View>
        ) : null}
        <View className="max-w-2xl items-center gap-2 self-center" style={{ marginHorizontal }}>
          {item?.alt && described ? (
            <ScrollView
              key={index}
              tabIndex={0}
              className="max-h-36 grow-0 rounded-control bg-black/70"
              contentContainerClassName="px-4 py-3"
            >
              <Text tone="onPicture" selectable>
                {item.alt}
              </Text>
            </ScrollView>
          ) : null}
          {media.length > 1 && (
            <View className="flex-row items-center gap-2 rounded-control bg-black">
              <IconButton
                variant="onPicture"
                icon="chevron-back"
                label={t('discussion.viewer.previous')}
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <Text variant="label" tone="onPicture" aria-live="polite">
                {t('discussion.viewer.position', { position: index + 1, total: media.length })}
              </Text>
              <IconButton
                variant="onPicture"
                icon="chevron-forward"
                label={t('discussion.viewer.next')}
                disabled={index === media.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </View>
          )}
        </View>
      </View>
    </Overlay>
  );
}
