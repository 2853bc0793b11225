import { deferred } from '@/components/ui/deferred';
import { Recovery } from '@/components/ui/Recovery';
import { isTab, TAB_NAMES, useGo } from '@/hooks/useGo';
import { routes } from './routes';
import type { Route } from './types';

const all = Object.entries(routes as Record<string, Route<object>>).map(
  ([name, { load, ...route }]) => {
    const Content = deferred(load);

    function RoutedScreen({ route: { params } }: { route: { params?: object } }) {
      const go = useGo();
      return (
        <Recovery onLeave={isTab(name) ? undefined : go.back}>
          <Content {...params} />
        </Recovery>
      );
    }

    return { ...route, name, component: RoutedScreen, preload: Content.preload };
  },
);

export const tabScreens = TAB_NAMES.flatMap((tab) => all.filter(({ name }) => name === tab));

export const detailScreens = all.filter(({ name }) => !isTab(name));
