import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

// A browser makes room for its own keyboard.

export function AboveKeyboard({ children }: PropsWithChildren) {
  return <View className="flex-1">{children}</View>;
}

export { ScrollView as FormScrollView } from 'react-native';

export function OnKeyboard({ bottom, children }: PropsWithChildren<{ bottom: number }>) {
  return (
    <View pointerEvents="box-none" className="absolute w-full" style={{ bottom }}>
      {children}
    </View>
  );
}
