import { Image } from 'expo-image';
import { cssInterop } from 'nativewind';
import { useLoadable } from '@/hooks/useLoadable';

cssInterop(Image, { className: 'style' });

export interface PictureProps {
  /** Null shows the empty ground. */
  uri: string | null;
  /** Left out for decoration. */
  alt?: string;
  className: string;
  fit?: 'cover' | 'contain';
}

export function Picture({ uri, alt, className, fit = 'cover' }: PictureProps) {
  return (
    <Image
      source={useLoadable(uri)}
      recyclingKey={uri}
      accessible={Boolean(alt)}
      accessibilityLabel={alt}
      contentFit={fit}
      // A disk copy of a private photo would outlive its deletion.
      cachePolicy={uri?.startsWith('file:') ? 'memory' : 'memory-disk'}
      className={className}
    />
  );
}
