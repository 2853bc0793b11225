import { useLayoutEffect, useRef, useState } from 'react';
import type { PictureProps } from './Picture';

/** A recycled element would go on showing its last picture until the next one loads. */
const hideUntilLoaded = (image: HTMLImageElement | null) =>
  void image?.toggleAttribute('data-loading', !image.complete);

/** One element, where expo-image's web view is three with a resize observer. */
export function Picture({ uri, alt = '', className, fit = 'cover' }: PictureProps) {
  const [failed, setFailed] = useState<string | null>(null);
  const image = useRef<HTMLImageElement>(null);
  useLayoutEffect(() => hideUntilLoaded(image.current), [uri]);
  if (!uri || failed === uri) return <div className={`shrink-0 ${className}`} />;
  return (
    <img
      ref={image}
      src={uri}
      alt={alt}
      decoding="async"
      draggable={false}
      onLoad={({ currentTarget }) => hideUntilLoaded(currentTarget)}
      onError={() => setFailed(uri)}
      className={`min-h-0 min-w-0 shrink-0 ${fit === 'cover' ? 'object-cover' : 'object-contain'} ${className}`}
    />
  );
}
