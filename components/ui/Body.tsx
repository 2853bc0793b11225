import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/useLayout';
import { FormScrollView } from './keyboard';

/** A screen's scrolling content: clear of the keyboard and the bars, and of a readable width. */
export function Body({
  children,
  className = 'max-w-2xl gap-3 p-3',
}: PropsWithChildren<{ className?: string }>) {
  return (
    <FormScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useBottomInset() + 12 }}
    >
      <View className={`w-full grow self-center ${className}`}>{children}</View>
    </FormScrollView>
  );
}
