import { NativeStackView } from '@react-navigation/native-stack';
import type { ComponentProps, ContextType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWide } from '@/hooks/useLayout';
import { Beside } from '@/hooks/usePanes';

type Stack = ComponentProps<typeof NativeStackView>;

interface Props extends Stack {
  routes: Stack['state']['routes'];
  /** The list that opens screens in this pane. */
  opener: Stack['descriptors'][string];
  /** What the pane's top screen has opened beside itself. */
  beside: ContextType<typeof Beside>;
}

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
 * A pane's screens in a native stack. Its foot stands in for the opener and is clear, so that the
 * real one shows through a slide or a swipe back.
 */
export function PaneStack({ routes, opener, beside, state, descriptors, ...stack }: Props) {
  const drawn = { ...descriptors };
  drawn[opener.route.key] = {
    ...opener,
    render: () => <>{opener.route.name === 'Tabs' && <NothingOpen />}</>,
  };
  for (const route of routes) {
    const screen = descriptors[route.key];
    const opened = route === routes.at(-1) ? beside : null;
    if (screen)
      drawn[route.key] = {
        ...screen,
        render: () => <Beside value={opened}>{screen.render()}</Beside>,
      };
  }
  return (
    <NativeStackView
      {...stack}
      state={{ ...state, routes: [opener.route, ...routes], index: routes.length }}
      descriptors={drawn}
    />
  );
}
