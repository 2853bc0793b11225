import type { PropsWithChildren } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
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
export function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={88} {...props} />;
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
