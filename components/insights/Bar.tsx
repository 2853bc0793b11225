import { Rect, Svg } from 'react-native-svg';
import { useColors } from '../ui/theme/Theme';
import type { Colors } from '../ui/theme/tokens';

/** One post among 200 would otherwise be too thin to see. */
const THINNEST = 3;

interface Props {
  width: number;
  height: number;
  color: keyof Colors;
}

/** A bar that the layout places, so that it grows from the side on which the language starts. */
export function Bar({ color, ...size }: Props) {
  const colors = useColors();
  if (size.width === 0 || size.height === 0) return null;
  const width = Math.max(THINNEST, size.width);
  const height = Math.max(THINNEST, size.height);
  const radius = Math.min(10, width / 2, height / 2);
  return (
    <Svg width={width} height={height} pointerEvents="none">
      <Rect width={width} height={height} rx={radius} fill={colors[color]} />
    </Svg>
  );
}
