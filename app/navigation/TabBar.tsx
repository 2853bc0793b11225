import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { Mark } from '@/components/ui/Mark';
import { Tap } from '@/components/ui/Tap';
import { SHADOWS } from '@/components/ui/theme/tokens';
import { useUnreadRows } from '@/hooks/useFeed';
import { useGo, type TabName } from '@/hooks/useGo';
import { useRoomy, useTabBarFrame, useWide } from '@/hooks/useLayout';
import { useUnreadMessages } from '@/hooks/useUnreadMessages';
import { TabCovered } from './Coverable';

export const RAIL_WIDTH = 80;

const ICONS = {
  Timeline: 'home',
  Messages: 'chatbubble',
  Diary: 'bookmark',
  Collections: 'albums',
  Insights: 'stats-chart',
  Settings: 'settings',
} as const;

interface TabProps {
  name: TabName;
  active: boolean;
  unread: number;
  onPress: () => void;
}

function Tab({ name, active, unread, onPress }: TabProps) {
  const { t } = useTranslation();
  return (
    <Tap
      role="tab"
      label={t(`common.tabs.${name}`)}
      accessibilityHint={unread > 0 ? t('common.unread', { count: unread }) : undefined}
      aria-selected={active}
      onPress={onPress}
      className="h-[62px] grow items-center justify-center gap-1 rounded-card pt-1"
    >
      <View
        className={`h-10 w-12 items-center justify-center rounded-control ${active ? 'bg-accent-soft' : ''}`}
      >
        <Icon
          name={active ? ICONS[name] : `${ICONS[name]}-outline`}
          size={23}
          tone={active ? 'accent' : 'muted'}
        />
        <View className="absolute -end-4 -top-1 min-w-9 items-start">
          <Badge count={unread} />
        </View>
      </View>
      <View className={`size-1 rounded-full ${active ? 'bg-accent' : ''}`} />
    </Tap>
  );
}

/** A floating capsule on a phone, and a side rail on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const go = useGo();
  const wide = useWide();
  const covered = use(TabCovered);
  const roomy = useRoomy();
  const frame = useTabBarFrame();
  const unread: Partial<Record<TabName, number>> = {
    Timeline: useUnreadRows('home').length,
    Messages: useUnreadMessages(),
  };

  const tabs = state.routes.map(({ key, name: routeName }, index) => {
    const name = routeName as TabName;
    // A phone reaches Settings from the timeline's header.
    if (name === 'Settings' && !wide) return null;
    const active = index === state.index;
    const press = () =>
      active && !covered
        ? navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
        : go(name);
    return <Tab key={key} name={name} active={active} unread={unread[name] ?? 0} onPress={press} />;
  });

  if (wide) {
    return (
      <View
        className="border-e border-edge bg-card"
        style={{ width: RAIL_WIDTH, paddingTop: insets.top }}
      >
        <ScrollView contentContainerClassName={`items-center gap-4 ${roomy ? 'py-3' : ''}`}>
          {roomy && <Mark size={44} />}
          <View role="tablist" className="w-full px-2">
            {tabs}
          </View>
        </ScrollView>
      </View>
    );
  }
  return (
    <View
      className="absolute inset-x-5 z-10 rounded-full"
      style={{ ...frame, ...SHADOWS.floating }}
    >
      <View className="absolute inset-0 overflow-hidden rounded-full border border-edge">
        <Glass />
      </View>
      <View role="tablist" className="flex-1 flex-row items-center px-2">
        {tabs}
      </View>
    </View>
  );
}
