import { View } from 'react-native';
import { Glide } from './motion';
import { Tap } from './Tap';
import { Text } from './Text';
import { SHADOWS } from './theme/tokens';

interface Props<Value> {
  /** Names a choice in a form. Without it the segments are tabs. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  className = '',
}: Props<Value>) {
  return (
    <View className={`rounded-panel bg-control p-1 ${className}`}>
      <View role={label ? 'radiogroup' : 'tablist'} aria-label={label} className="flex-row">
        <Glide index={options.findIndex((option) => option.value === value)} count={options.length}>
          <View className="flex-1 rounded-panel bg-thumb" style={SHADOWS.card} />
        </Glide>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tap
              key={option.value}
              label={option.label}
              {...(label
                ? { role: 'radio', 'aria-checked': chosen }
                : { role: 'tab', 'aria-selected': chosen })}
              onPress={() => onChange(option.value)}
              className="min-h-11 flex-1 justify-center rounded-panel px-1.5 py-1"
            >
              <Text variant="overline" tone={chosen ? 'ink' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
