import { View, type ViewProps } from 'react-native';
import { SHADOWS } from './theme/tokens';

/** The large-radius surface of charts, conversations and settings. */
export function Card({
  className = '',
  style,
  selected,
  ...rest
}: ViewProps & { selected?: boolean }) {
  return (
    <View
      {...rest}
      className={`rounded-panel border bg-card ${selected ? 'border-accent' : 'border-line'} ${className}`}
      style={[SHADOWS.card, style]}
    />
  );
}
