import type { ComponentType } from 'react';
import { Pressable, Text, View } from 'react-native';
import { layoutDirection } from '@/platform/window';
import type { BoxProps, PressProps, WordsProps } from './types';

export const Box = View as unknown as ComponentType<BoxProps>;

export const Press: ComponentType<PressProps> = Pressable;

export function Words({ direction, ...rest }: WordsProps) {
  // In a right-to-left layout React Native swaps `left` and `right`.
  const textAlign = direction === layoutDirection ? 'left' : 'right';
  return <Text style={direction && { writingDirection: direction, textAlign }} {...rest} />;
}
