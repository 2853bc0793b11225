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
import {
  NativeStackView,
  type createNativeStackNavigator,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWide } from '@/hooks/useLayout';
import { Beside } from '@/hooks/usePanes';
import { PaneScope } from './PaneScope';
import { RAIL_WIDTH } from './TabBar';

function NothingOpen() {
  const { t } = useTranslation();
  if (!useWide()) return null;
  return (
    <EmptyState
      icon="reader"
      title={t('common.nothingOpen.title')}
      hint={t('common.nothingOpen.hint')}
    />
  );
}

/**
 * A stack whose first route, the tabs, is drawn outside the native stack. The rest slide over it
 * on a phone and stand beside it on a tablet. The tree is the same either way, so rotating or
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
  const open = state.index > 0;
  // Charts use the whole width until something opens beside them.
  const split = wide && (open || getFocusedRouteNameFromRoute(tabs.route) !== 'Insights');
  const covered = open && !split;
  const listWidth = RAIL_WIDTH + Math.min(460, Math.max(350, Math.round(width * 0.38)));

  return render(
    <View className="flex-1 flex-row">
      <View
        aria-hidden={covered}
        className={covered ? 'web:invisible' : ''}
        style={{ width: split ? listWidth : '100%' }}
      >
        <Beside value={(split && state.routes[1]) || null}>
          <PaneScope pane="list">{tabs.render()}</PaneScope>
        </Beside>
      </View>
      <View
        pointerEvents={open ? 'auto' : 'none'}
        className={
          split ? 'flex-1 border-s border-edge' : `absolute inset-0 ${open ? '' : 'web:hidden'}`
        }
      >
        <PaneScope pane="detail">
          <NativeStackView
            state={state}
            navigation={navigation}
            describe={describe}
            descriptors={{
              ...descriptors,
              [tabs.route.key]: { ...tabs, render: () => <NothingOpen /> },
            }}
          />
        </PaneScope>
      </View>
    </View>,
  );
}

export const createPaneNavigator: typeof createNativeStackNavigator =
  createNavigatorFactory(PaneNavigator);
