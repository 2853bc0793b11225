import { Image } from 'react-native';
import mark from '@/assets/mark.png';

/** Tuckbird's mark: a bird whose tail is a bookmark. */
export function Mark({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={mark}
      style={{ width: size, height: size, borderRadius: size * 0.34 }}
    />
  );
}
