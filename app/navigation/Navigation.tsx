import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '@/components/ui/theme/Theme';
import { ReturnToWelcome } from '@/hooks/useAccount';
import { useBackgroundRefresh } from '@/hooks/useBackgroundRefresh';
import { layoutDirection } from '@/platform/window';
import { TabScene } from './Coverable';
import { linking, tabsAt } from './linking';
import { createPaneNavigator } from './PaneNavigator';
import { detailScreens, tabScreens } from './screens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Panes = createPaneNavigator();

// The stack lies over the tabs, which must show through it while it is empty or sliding.
const CLEAR = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } };
const AT_DIARY = { routes: [tabsAt('Diary')] };

function TabScreens() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{
        headerShown: false,
        // The phone's bar floats, so it needs no other position, and a change would reset scrolling.
        tabBarPosition: 'left',
        sceneStyle: { backgroundColor: useColors().page },
      }}
    >
      {tabScreens.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

/** What may open a screen by itself has to wait for the navigator. */
function WhenReady() {
  useBackgroundRefresh();
  return null;
}

export function Navigation() {
  const [ready, setReady] = useState(false);
  const { t } = useTranslation();
  const contentStyle = { backgroundColor: useColors().page };
  return (
    <NavigationContainer
      linking={linking}
      initialState={use(ReturnToWelcome) ? AT_DIARY : undefined}
      theme={CLEAR}
      onReady={() => setReady(true)}
      direction={layoutDirection}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Panes.Navigator screenOptions={{ headerShown: false }}>
        <Panes.Screen name="Tabs" component={TabScreens} />
        {detailScreens.map(({ name, component, presentation }) => (
          <Panes.Screen
            key={name}
            name={name}
            component={component}
            // A modal only slides like one: a real one on iOS would cover the toasts.
            options={{ contentStyle, animation: presentation ? 'slide_from_bottom' : 'default' }}
          />
        ))}
      </Panes.Navigator>
      {ready && <WhenReady />}
    </NavigationContainer>
  );
}
