import { View, type ViewProps } from 'react-native';
import { SHADOWS } from './theme/tokens';

type Props = Omit<ViewProps, 'style'> & { selected?: boolean };

/** The large-radius surface of charts, conversations and settings. */
export function Card({ className = '', selected, ...rest }: Props) {
  return (
    <View
      {...rest}
      className={`rounded-panel border bg-card ${selected ? 'border-accent' : 'border-line'} ${className}`}
      style={SHADOWS.card}
    />
  );
}
