import type { PropsWithChildren, Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { useBottomInset } from '@/hooks/useLayout';
import { FormScrollView } from './keyboard';

type Props = PropsWithChildren<{
  className?: string;
  ref?: Ref<ScrollView>;
  onScroll?: () => void;
}>;

/** A screen's scrolling content: clear of the keyboard and the bars, and of a readable width. */
export function Body({ children, className = 'max-w-2xl gap-3 p-3', ...scroll }: Props) {
  return (
    <FormScrollView
      {...scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useBottomInset() + 12 }}
    >
      <View className={`w-full grow self-center ${className}`}>{children}</View>
    </FormScrollView>
  );
}
