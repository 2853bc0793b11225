import type { KeyboardEvent, SyntheticEvent } from 'react';
import '../web.css';
import type { BoxProps, PressProps, WordsProps } from './types';

// One DOM element each, where React Native for Web takes four components and a dozen hooks.
// A card is made of thirty of them.

const pressing = (onPress: () => void) => (event: SyntheticEvent) => {
  event.stopPropagation();
  onPress();
};

/** Gives an element that is no button a button's click and Enter key. */
const pressable = (onPress: () => void) => ({
  tabIndex: 0,
  onClick: pressing(onPress),
  onKeyDown(event: KeyboardEvent) {
    if (event.key === 'Enter' && event.target === event.currentTarget) onPress();
  },
});

export function Box({ testID, className = '', ...rest }: BoxProps) {
  return <div {...rest} data-testid={testID} className={`box ${className}`} />;
}

// Browsers scale text themselves, and a screen reader there reaches a card's own buttons.
export function Words({
  testID,
  className = '',
  style,
  direction,
  numberOfLines: lines,
  selectable,
  onPress,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...rest
}: WordsProps) {
  const clamp = lines && (lines === 1 ? 'one-line' : 'clamped');
  return (
    <span
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...rest}
      {...(onPress && pressable(onPress))}
      dir={direction ?? 'auto'}
      data-testid={testID}
      className={`words ${clamp || ''} ${selectable ? 'select-text' : ''} ${className}`}
      style={clamp === 'clamped' ? { ...style, WebkitLineClamp: lines } : style}
    />
  );
}

export function Press({
  testID,
  className = '',
  onPress,
  accessibilityHint,
  accessibilityActions,
  onAccessibilityAction,
  ...rest
}: PressProps) {
  const shared = { ...rest, 'data-testid': testID, className: `box ${className}` };
  // A card holds buttons of its own, so it cannot be one.
  if (rest.role === 'article') return <article {...shared} {...pressable(onPress)} />;
  return (
    <button
      {...shared}
      type="button"
      aria-description={accessibilityHint}
      onClick={pressing(onPress)}
    />
  );
}
