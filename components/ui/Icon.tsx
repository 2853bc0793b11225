import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';
import { useObservable } from '@/hooks/useObservable';
import { createObservable } from '@/lib/observable';
import { layoutDirection } from '@/platform/window';
import { TONES, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

const MIRRORED = [{ scaleX: -1 }];
const fontReady = createObservable(false);

/** A font that arrives late is still used, so a timeout here changes nothing. */
export const loadIcons = () =>
  Ionicons.loadFont()
    .catch(() => {})
    .then(() => fontReady.set(true));

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  className?: string;
}

/** One text node, where the Ionicons component costs three. A card has six icons. */
export function Icon({ name, size = 20, tone = 'muted', className = '' }: Props) {
  const ready = useObservable(fontReady);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`select-none ${TONES[tone]} ${className}`}
      style={{
        fontFamily: ready ? Ionicons.getFontFamily() : undefined,
        fontSize: size,
        width: size,
        transform: layoutDirection === 'rtl' && /-(back|forward)/.test(name) ? MIRRORED : undefined,
      }}
    >
      {ready && String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
