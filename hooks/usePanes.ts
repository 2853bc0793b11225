import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, use } from 'react';
import type { ScreenParams } from '@/app/navigation/routes';
import { useAccount } from './useAccount';
import { useInTab } from './useLayout';
import { useObservable } from './useObservable';

/** The screen that a list has opened beside itself. Always null on a phone. */
export const Beside = createContext<{ name: string; params?: object } | null>(null);

/** The parameters of `name` if it is open beside this list, for marking the chosen row. */
export function useOpenBeside<Name extends keyof ScreenParams>(name: Name) {
  const route = use(Beside);
  return route?.name === name ? (route.params as ScreenParams[Name]) : undefined;
}

/** Whether this list has taken the tab's place on a tablet, to stand beside what it has opened. */
export function useInTabsPlace(): boolean {
  const inTab = useInTab();
  return !inTab && use(Beside) !== null;
}

/** Whether the user can see this screen. A list beside an open detail is seen, though not focused. */
export function useOnScreen(): boolean {
  const { key } = useRoute();
  const current = useNavigationState((state) => state.routes[state.index]?.key === key);
  const focused = useIsFocused();
  const inTab = useInTab();
  const besideDetail = use(Beside) !== null && (current || !inTab);
  return useObservable(useAccount().foreground) && (focused || besideDetail);
}
