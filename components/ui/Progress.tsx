import { View } from 'react-native';

/** `value` runs from 0 to 1. */
export function Progress({ label, value }: { label: string; value: number }) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-rule"
    >
      <View className="h-full rounded-full bg-accent-solid" style={{ width: `${percent}%` }} />
    </View>
  );
}
