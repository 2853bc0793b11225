import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { TINTS } from '../ui/tones';

const NEARLY_FULL = 20;

export function Counter({ left }: { left: number }) {
  const { t } = useTranslation();
  const near = left <= NEARLY_FULL;
  const tint = left < 0 ? 'danger' : near ? 'warn' : 'muted';
  const key = left < 0 ? 'compose.charactersOver' : 'compose.charactersLeft';
  return (
    <View
      accessible
      role="status"
      // Reading out every keystroke's count would drown the typing.
      aria-live={near ? 'polite' : 'off'}
      aria-label={t(key, { count: Math.abs(left) })}
      className={`me-1 ms-auto min-w-14 items-center rounded-control px-3 py-2 ${TINTS[tint]}`}
    >
      <Text variant="label" tone={tint} className="web:tabular-nums">
        {left}
      </Text>
    </View>
  );
}
