import type { PropsWithChildren, Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { useBottomInset } from '@/hooks/useLayout';
import { FormScrollView } from './keyboard';

type Props = PropsWithChildren<{ className?: string; ref?: Ref<ScrollView> }>;

/** A screen's scrolling content: clear of the keyboard and the bars, and of a readable width. */
export function Body({ children, ref, className = 'max-w-2xl gap-3 p-3' }: Props) {
  return (
    <FormScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useBottomInset() + 12 }}
    >
      <View className={`w-full grow self-center ${className}`}>{children}</View>
    </FormScrollView>
  );
}
