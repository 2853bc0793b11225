import { use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReturnToWelcome, useOnline } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { useInTab, useWide } from '@/hooks/useLayout';
import { useInTabsPlace } from '@/hooks/usePanes';
import { Banner } from './Banner';
import { Glass } from './Glass';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useScreenFocus } from './useScreenFocus';

interface Props extends PropsWithChildren {
  title: string;
  /** The title is a name: it keeps its case, and is smaller so that more of it shows. */
  named?: boolean;
  subtitle?: string;
  /** By default a detail has Back and a tab has nothing. */
  leading?: 'back' | 'close' | 'none';
  actions?: ReactNode;
}

function ConnectionStrip() {
  const { t } = useTranslation();
  const online = useOnline();
  const signIn = use(ReturnToWelcome);
  if (!online)
    return (
      <Banner icon="cloud-offline" tint="warn" text={t('common.offline')} className="mx-3 mt-2" />
    );
  if (!signIn) return null;
  const action = { label: t('common.sessionLost.action'), onPress: signIn };
  return (
    <Banner
      icon="key"
      tint="warn"
      text={t('common.sessionLost.text')}
      action={action}
      className="mx-3 mt-2"
    />
  );
}

/** Every screen's frame: the header, then the "Offline" strip, which a tablet shows once. */
export function Screen({ title, named, subtitle, leading, actions, children }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const inTab = useInTab();
  const inTabsPlace = useInTabsPlace();
  const { top } = useSafeAreaInsets();
  const wide = useWide();
  const heading = useScreenFocus(!inTab);
  const exit = leading ?? (inTab ? 'none' : 'back');
  return (
    <View className="screen flex-1 bg-page">
      <View className="border-b border-edge" style={{ paddingTop: top }}>
        <Glass className="bg-page opacity-90" />
        <View className="min-h-[68px] flex-row items-center gap-1 px-3 py-2">
          {exit !== 'none' && (
            <IconButton
              icon={exit === 'back' ? 'chevron-back' : 'close'}
              label={t(`common.${exit}`)}
              onPress={go.back}
            />
          )}
          <View ref={heading} tabIndex={-1} className="flex-1 items-start ps-2">
            <Text
              role="heading"
              variant={named ? 'heading' : 'title'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="pe-1"
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="overline" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
      </View>
      {(inTab || inTabsPlace || !wide) && <ConnectionStrip />}
      <View className="flex-1">{children}</View>
    </View>
  );
}
