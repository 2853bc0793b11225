import type { AriaAttributes, ReactNode } from 'react';
import type { PressableProps, TextProps, TextStyle, ViewProps } from 'react-native';

/** The props that mean the same to React Native and to the DOM. */
export interface BoxProps extends Pick<
  ViewProps,
  'role' | 'testID' | (keyof ViewProps & keyof AriaAttributes)
> {
  className?: string;
  style?: {
    aspectRatio?: number;
    bottom?: number;
    width?: number;
    height?: number;
    boxShadow?: string;
  } & Pick<TextStyle, 'fontFamily' | 'fontSize'>;
  children?: ReactNode;
}

export interface WordsProps
  extends
    BoxProps,
    Pick<TextProps, 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  'aria-level'?: number;
  /** For a text that runs its own way, whatever the layout's. */
  direction?: 'ltr' | 'rtl';
  onPress?: () => void;
}

export interface PressProps
  extends
    BoxProps,
    Pick<PressableProps, 'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'> {
  disabled?: boolean;
  onPress: () => void;
}
