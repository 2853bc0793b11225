import { useEffect, useRef } from 'react';
import { I18nManager } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { Media } from '@/lib/post/types';
import { Slide } from './Slide';

export interface SlidesProps {
  media: Media[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Pinch or double-tap to zoom, swipe sideways for the next picture, and swipe down to close. */
export function Slides({ media, index, onIndexChange, onClose }: SlidesProps) {
  const gallery = useRef<GalleryRefType>(null);
  const swipedTo = useRef(index);
  useEffect(() => {
    if (index !== swipedTo.current) gallery.current?.setIndex(index);
  }, [index]);

  // A modal is a window of its own, which the app's gesture root does not reach.
  return (
    <GestureHandlerRootView>
      <Gallery
        ref={gallery}
        data={media}
        initialIndex={index}
        gap={16}
        rtl={I18nManager.isRTL}
        tapOnEdgeToItem={false}
        renderItem={(item) => <Slide item={item} />}
        onSwipe={(direction) => direction === 'down' && onClose()}
        onIndexChange={(next) => {
          swipedTo.current = next;
          onIndexChange(next);
        }}
      />
    </GestureHandlerRootView>
  );
}
