import { getStateFromPath } from '@react-navigation/native';
import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import { detailScreens, tabScreens } from './screens';

const pathsOf = (screens: typeof tabScreens) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const tabsAt = (name: string) => ({ name: 'Tabs', state: { routes: [{ name }] } });

export const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['tuckbird://'],
  // A link such as diary/12 opens over its own tab, so that Back leads to the list it belongs to.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const tab = tabScreens.find((screen) => path.replace(/^\//, '').startsWith(`${screen.path}/`));
    if (!state || !tab) return state;
    return { ...state, routes: [tabsAt(tab.name), ...state.routes.slice(1)] };
  },
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabScreens) }, ...pathsOf(detailScreens) },
  },
};
