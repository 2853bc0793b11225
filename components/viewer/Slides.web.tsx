import { useEffect, useRef, useState, type PointerEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';
import type { Media } from '@/lib/post/types';
import { IconButton } from '../ui/IconButton';
import { Slide } from './Slide';
import type { SlidesProps } from './Slides';

const SWIPE_PX = 60;
const FILL = { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' };

function Zoomable({ item, onSwipe }: { item: Media; onSwipe: (dx: number, dy: number) => void }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const start = useRef<PointerEvent | null>(null);
  return (
    <TransformWrapper
      disablePadding
      wheel={{ step: 0.005 }}
      doubleClick={{ mode: zoomed ? 'reset' : 'zoomIn', step: 1.5 }}
      onTransform={(_, { scale }) => setZoomed(scale > 1)}
    >
      {({ zoomIn, zoomOut }) => (
        <>
          <div
            className="size-full touch-none"
            // A second finger makes it a pinch, and a drag of a zoomed picture is a pan.
            onPointerDown={(event) => (start.current = event.isPrimary && !zoomed ? event : null)}
            onPointerUp={({ clientX, clientY }) => {
              const from = start.current;
              start.current = null;
              if (from) onSwipe(clientX - from.clientX, clientY - from.clientY);
            }}
          >
            <TransformComponent wrapperStyle={FILL} contentStyle={FILL}>
              <Slide item={item} />
            </TransformComponent>
          </div>
          <View className="absolute end-0 flex-row p-3" style={{ top }}>
            <IconButton
              variant="onPicture"
              icon="remove"
              label={t('discussion.viewer.zoomOut')}
              disabled={!zoomed}
              onPress={() => zoomOut(1)}
            />
            <IconButton
              variant="onPicture"
              icon="add"
              label={t('discussion.viewer.zoomIn')}
              onPress={() => zoomIn(1)}
            />
          </View>
        </>
      )}
    </TransformWrapper>
  );
}

/** Besides a phone's gestures, a browser has the wheel, zoom buttons and the arrow keys. */
export function Slides({ media, index, onIndexChange, onClose }: SlidesProps) {
  function turn(rightwards: boolean) {
    const next = index + (rightwards === (document.dir === 'rtl') ? -1 : 1);
    if (media[next]) onIndexChange(next);
  }

  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent) => {
      if (key === 'ArrowLeft' || key === 'ArrowRight') turn(key === 'ArrowRight');
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  });

  function onSwipe(dx: number, dy: number) {
    if (Math.abs(dx) > Math.max(SWIPE_PX, Math.abs(dy))) turn(dx < 0);
    else if (dy > 2 * SWIPE_PX) onClose();
  }

  const item = media[index];
  return item && <Zoomable key={index} item={item} onSwipe={onSwipe} />;
}
