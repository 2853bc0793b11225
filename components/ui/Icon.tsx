import Ionicons from '@expo/vector-icons/Ionicons';
import { useObservable } from '@/hooks/useObservable';
import { createObservable } from '@/lib/observable';
import { ignoreFailure } from '@/lib/quietly';
import { layoutDirection } from '@/platform/window';
import { Words } from './primitives';
import { TONES, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

const fontReady = createObservable(false);

/** A font that arrives late is still used, so a timeout here changes nothing. */
export const loadIcons = () => ignoreFailure(Ionicons.loadFont()).then(() => fontReady.set(true));

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  className?: string;
}

/** One text node, where the Ionicons component costs three. A card has six icons. */
export function Icon({ name, size = 20, tone = 'muted', className = '' }: Props) {
  const ready = useObservable(fontReady);
  const mirrored = layoutDirection === 'rtl' && /-(back|forward)/.test(name);
  return (
    <Words
      aria-hidden
      allowFontScaling={false}
      className={`select-none ${TONES[tone]} ${mirrored ? '-scale-x-100' : ''} ${className}`}
      style={{
        fontFamily: ready ? Ionicons.getFontFamily() : undefined,
        fontSize: size,
        width: size,
      }}
    >
      {ready && String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Words>
  );
}
