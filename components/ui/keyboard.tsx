import type { PropsWithChildren, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills its parent, and shrinks so that its last child sits on the keyboard. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  // The keyboard covers the home bar, so the room left for that is taken back.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls the focused field's caret clear of the keyboard. */
export function FormScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={88}
      {...props}
    />
  );
}

/** Floats `bottom` above the foot of the window, and rides up with the keyboard. */
export function OnKeyboard({ bottom, children }: PropsWithChildren<{ bottom: number }>) {
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={{ position: 'absolute', width: '100%', bottom }}
    >
      {children}
    </KeyboardStickyView>
  );
}
