import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Keepsake } from '@/components/session/Keepsake';
import { SignInPanel } from '@/components/session/SignInPanel';
import { Card } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useRoomy, useWide } from '@/hooks/useLayout';

const PROMISES = [
  { name: 'diary', icon: 'book', tint: 'accent' },
  { name: 'collections', icon: 'sparkles', tint: 'warn' },
  { name: 'privacy', icon: 'lock-closed', tint: 'good' },
] as const;

/** `onOpenDiary` is given after a lost session, when there is a diary on this device to read. */
export default function WelcomeScreen({ onOpenDiary }: { onOpenDiary?: () => void }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWide();
  const roomy = useRoomy();

  const promises = (
    <View className="-mx-2.5">
      {PROMISES.map(({ name, ...look }) => (
        <Row
          key={name}
          {...look}
          label={t(`session.welcome.${name}.title`)}
          hint={t(`session.welcome.${name}.hint`)}
        />
      ))}
    </View>
  );

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView
        tabIndex={0}
        className="flex-1"
        contentContainerClassName="grow items-center justify-center px-6 py-4"
      >
        <View
          className={
            wide ? 'w-full max-w-4xl flex-row items-center gap-10' : 'w-full max-w-md gap-4'
          }
        >
          <View className={wide ? 'flex-1 gap-8' : 'gap-5'}>
            <View className="flex-row items-center gap-3">
              <Mark size={52} />
              <View className="flex-1 items-start">
                <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
                  {t('common.appName')}
                </Text>
                <Text variant="overline" tone="muted">
                  {t('session.welcome.greeting')}
                </Text>
              </View>
            </View>
            <Text variant="display" maxFontSizeMultiplier={1.3}>
              {t('session.welcome.headline')}
            </Text>
            {roomy && <Keepsake />}
          </View>
          {wide ? (
            <Card className="flex-1 gap-6 p-7">
              {(roomy || !onOpenDiary) && promises}
              <SignInPanel onOpenDiary={onOpenDiary} />
            </Card>
          ) : (
            !onOpenDiary && promises
          )}
        </View>
      </ScrollView>
      {!wide && (
        <ScrollView
          className="max-h-[75%] w-full max-w-md grow-0 self-center"
          contentContainerClassName="px-6 pb-7 pt-3"
          alwaysBounceVertical={false}
        >
          <SignInPanel onOpenDiary={onOpenDiary} />
        </ScrollView>
      )}
    </View>
  );
}
