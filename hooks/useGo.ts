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
      // Each way is one action, so that a screen that asks before it closes holds back all of it.
      const stack = root?.getRootState();
      if (isTab(name)) root?.dispatch(StackActions.popTo('Tabs', { screen: name }));
      else if (pane === 'detail' || !stack?.index) root?.dispatch(StackActions.push(name, params));
      else {
        // A choice in a list takes the place of the details beside it.
        const routes = [...stack.routes.slice(0, 1), { name, params }];
        root?.dispatch(CommonActions.reset({ ...stack, routes, index: 1 }));
      }
    }
    return Object.assign(go, {
      replace: (...[name, params]: Destination) =>
        root?.dispatch(StackActions.replace(name, params)),
      back: () => (root?.canGoBack() ? root.goBack() : go('Timeline')),
    });
  }, [root, pane]);
}
