import { useState } from 'react';
import type { PictureProps } from './Picture';

/** One element, where expo-image's web view is three with a resize observer. */
export function Picture({ uri, alt = '', className, fit = 'cover' }: PictureProps) {
  const [failed, setFailed] = useState<string | null>(null);
  if (!uri || failed === uri) return <div className={`shrink-0 ${className}`} />;
  return (
    <img
      // A recycled element would show its last picture until the next one loads.
      key={uri}
      src={uri}
      alt={alt}
      decoding="async"
      draggable={false}
      onError={() => setFailed(uri)}
      className={`min-h-0 min-w-0 shrink-0 ${fit === 'cover' ? 'object-cover' : 'object-contain'} ${className}`}
    />
  );
}
