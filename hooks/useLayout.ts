import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const WIDE_FROM = 768;
const ROOMY_FROM = 600;
const TAB_BAR = { height: 64, inset: 20 };
export const MAIN_BUTTON_ROOM = 80;

/** Which of `panesOf` the stack a screen is in. What lies over them all, such as a sheet, is last. */
export const Pane = createContext(Infinity);

export const useInTab = () => use(Pane) === 0;

export const useWide = () => useWindowDimensions().width >= WIDE_FROM;

/** False on a small phone or one on its side, where ornament gives way to content. */
export const useRoomy = () => useWindowDimensions().height >= ROOMY_FROM;

export function useTabBarFrame() {
  const { bottom } = useSafeAreaInsets();
  return { height: TAB_BAR.height, bottom: Math.max(bottom, TAB_BAR.inset) };
}

/** The height at the foot of this screen that the tab bar or the home bar covers. */
export function useBottomInset(): number {
  const bar = useTabBarFrame();
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  return useInTab() && !wide ? bar.bottom + bar.height : bottom;
}
