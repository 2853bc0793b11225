import {
  createNavigatorFactory,
  getFocusedRouteNameFromRoute,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import type {
  createNativeStackNavigator,
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { useWindowDimensions, View } from 'react-native';
import { useWide } from '@/hooks/useLayout';
import { Beside } from '@/hooks/usePanes';
import { panesOf } from '@/lib/panes';
import { Coverable, TabCovered } from './Coverable';
import { PaneScope } from './PaneScope';
import { PaneStack } from './PaneStack';
import { RAIL_WIDTH } from './TabBar';

/**
 * One stack of screens, drawn as panes that lie over each other. A phone shows the top pane. A
 * tablet shows it beside the list that opened it. The tree is the same either way, so rotating or
 * splitting the screen remounts nothing and keeps every selection and scroll position.
 */
function PaneNavigator(props: NativeStackNavigatorProps) {
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const { width } = useWindowDimensions();
  const wide = useWide();

  const tabs = descriptors[state.routes[0]?.key ?? ''];
  if (!tabs) return null;
  const panes = panesOf(state.routes);
  const top = panes.findLastIndex((routes) => routes.length > 0);
  // Charts use the whole width until something opens beside them.
  const split = wide && (top > 0 || getFocusedRouteNameFromRoute(tabs.route) !== 'Insights');
  const firstShown = split ? top - 1 : top;
  const beside = (pane: number) => (pane === firstShown && panes[pane + 1]?.[0]) || null;

  const listWidth = Math.min(460, Math.max(350, Math.round(width * 0.38)));
  function frameOf(pane: number) {
    if (!split) return { start: 0, end: 0 };
    return pane < top
      ? { start: RAIL_WIDTH, width: listWidth }
      : { start: RAIL_WIDTH + listWidth, end: 0 };
  }

  return render(
    <View className="flex-1 flex-row">
      <Coverable
        covered={!split && top > 0}
        style={{ width: split ? RAIL_WIDTH + listWidth : '100%' }}
      >
        <TabCovered value={split && firstShown > 0}>
          <Beside value={beside(0)}>
            <PaneScope pane={0}>{tabs.render()}</PaneScope>
          </Beside>
        </TabCovered>
      </Coverable>
      {panes.map((routes, pane) => {
        const opener = descriptors[panes[pane - 1]?.at(-1)?.key ?? ''];
        if (!opener) return null;
        // An empty pane is kept, for a screen to slide into or out of.
        const empty = routes.length === 0;
        const drawn = !empty || (split && top === 0);
        return (
          <Coverable
            key={opener.route.key}
            covered={pane < firstShown}
            pointerEvents={empty ? 'none' : 'auto'}
            className={`absolute inset-y-0 border-edge ${split && pane >= top ? 'border-s' : ''} ${drawn ? '' : 'web:hidden'}`}
            style={frameOf(pane)}
          >
            <PaneScope pane={pane}>
              <PaneStack
                {...{ state, navigation, describe, descriptors, routes }}
                opener={{ ...opener, options: tabs.options }}
                beside={beside(pane)}
              />
            </PaneScope>
          </Coverable>
        );
      })}
    </View>,
  );
}

export const createPaneNavigator: typeof createNativeStackNavigator =
  createNavigatorFactory(PaneNavigator);
