import type { PropsWithChildren, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Fills its parent, and shrinks so that its last child sits on the keyboard. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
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
