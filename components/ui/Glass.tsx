import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useScheme } from './theme/Theme';

/** Fills its parent with a blur under a wash of colour. The wash alone keeps text legible. */
export function Glass({ className = 'bg-glass' }: { className?: string }) {
  return (
    <BlurView intensity={40} tint={useScheme()} style={StyleSheet.absoluteFill}>
      <View className={`flex-1 ${className}`} />
    </BlurView>
  );
}
