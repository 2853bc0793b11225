import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/useLayout';

/** The row of controls that rests on the keyboard. */
export function FootBar({ children, className }: PropsWithChildren<{ className: string }>) {
  return (
    <View className="border-t border-edge bg-page" style={{ paddingBottom: useBottomInset() }}>
      <View className={`w-full max-w-2xl flex-row gap-1 self-center px-3 py-2 ${className}`}>
        {children}
      </View>
    </View>
  );
}
