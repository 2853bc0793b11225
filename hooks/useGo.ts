import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { use, useMemo } from 'react';
import type { ScreenParams } from '@/app/navigation/routes';
import { Pane } from './useLayout';

export const TAB_NAMES = [
  'Timeline',
  'Messages',
  'Diary',
  'Collections',
  'Insights',
  'Settings',
] as const;
export type TabName = (typeof TAB_NAMES)[number];
export const isTab = (name: string): name is TabName => TAB_NAMES.some((tab) => tab === name);

type Destination = {
  [Name in keyof ScreenParams]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[keyof ScreenParams];

/** Opens screens: `go('Post', { id })`, `go.replace(…)`, `go.back()`. It never re-renders its caller. */
export function useGo() {
  const root = use(NavigationContainerRefContext);
  const pane = use(Pane);
  return useMemo(() => {
    function go(...[name, params]: Destination) {
      // A choice in a list takes the place of the detail beside it.
      const stacked = (root?.getRootState()?.index ?? 0) > 0;
      if (stacked && (pane === 'list' || isTab(name))) root?.dispatch(StackActions.popToTop());
      root?.dispatch(
        isTab(name)
          ? CommonActions.navigate('Tabs', { screen: name })
          : StackActions.push(name, params),
      );
    }
    return Object.assign(go, {
      replace: (...[name, params]: Destination) =>
        root?.dispatch(StackActions.replace(name, params)),
      back: () => (root?.canGoBack() ? root.goBack() : go('Timeline')),
    });
  }, [root, pane]);
}
