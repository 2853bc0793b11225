import { Rect, Svg } from 'react-native-svg';
import { useColors } from '../ui/theme/Theme';
import type { Colors } from '../ui/theme/tokens';
import { THINNEST } from './chart';

interface Props {
  length: number;
  height: number;
  color: keyof Colors;
}

/** A bar that the layout places, so that it grows from the side on which the language starts. */
export function Bar({ length, height, color }: Props) {
  const colors = useColors();
  if (length === 0) return null;
  const width = Math.max(THINNEST, length);
  return (
    <Svg width={width} height={height} pointerEvents="none">
      <Rect width={width} height={height} rx={Math.min(width, height) / 2} fill={colors[color]} />
    </Svg>
  );
}
