import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { use, useMemo } from 'react';
import type { ScreenParams } from '@/app/navigation/routes';
import { panesOf } from '@/lib/panes';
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
    /** The screens up to the end of the caller's pane, and how many its list has opened. */
    function look() {
      const stack = root?.getRootState();
      const all = stack?.routes ?? [];
      const kept = panesOf(all)
        .slice(0, pane + 1)
        .flat();
      return { stack, kept, opened: all.length - kept.length };
    }

    // Each way is one action, so that a screen that asks before it closes holds back all of it.
    function go(...[name, params]: Destination) {
      const { stack, kept, opened } = look();
      if (isTab(name)) root?.dispatch(StackActions.popTo('Tabs', { screen: name }));
      else if (!stack || opened === 0) root?.dispatch(StackActions.push(name, params));
      else {
        // A choice in a list takes the place of the details beside it.
        const routes = [...kept, { name, params }];
        root?.dispatch(CommonActions.reset({ ...stack, routes, index: kept.length }));
      }
    }

    function back() {
      const { opened } = look();
      // A list takes the details beside it along.
      if (pane > 0 && opened > 0) root?.dispatch(StackActions.pop(opened + 1));
      else if (root?.canGoBack()) root.goBack();
      else go('Timeline');
    }

    function replace(...[name, params]: Destination) {
      if (!params && look().kept.at(-2)?.name === name) back();
      else root?.dispatch(StackActions.replace(name, params));
    }

    return Object.assign(go, { back, replace });
  }, [root, pane]);
}
