import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import { detailScreens, tabScreens } from './screens';

const pathsOf = (screens: typeof tabScreens) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['tuckbird://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabScreens) }, ...pathsOf(detailScreens) },
  },
};
