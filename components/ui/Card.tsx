import { View, type ViewProps } from 'react-native';
import { SHADOWS } from './theme/tokens';

/** The large-radius surface of charts, conversations and settings. */
export function Card({ className = '', style, ...rest }: ViewProps) {
  return (
    <View
      {...rest}
      className={`rounded-panel border border-line bg-card ${className}`}
      style={[SHADOWS.card, style]}
    />
  );
}
