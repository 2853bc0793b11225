import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LastRun } from '@/components/collections/LastRun';
import { Banner } from '@/components/ui/Banner';
import { Body } from '@/components/ui/Body';
import { SwitchRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useNotificationSwitch } from '@/hooks/useNotificationSwitch';
import { usePreferences } from '@/hooks/usePreferences';
import { backgroundTask } from '@/platform/backgroundTask';
import type { BackgroundReach } from '@/platform/backgroundTask/types';
import { notifier } from '@/platform/notifier';

export default function BackgroundRefreshScreen() {
  const { t } = useTranslation();
  const [{ backgroundRefresh }, change] = usePreferences();
  const notifications = useNotificationSwitch();
  const [reach, setReach] = useState<BackgroundReach>();
  useEffect(() => void backgroundTask.reach().then(setReach), []);

  return (
    <Screen
      title={t('collections.background.shortTitle')}
      subtitle={t('collections.background.subtitle')}
    >
      <Body>
        <Section note={reach && t(`collections.background.reach.${reach}`)}>
          <SwitchRow
            icon="refresh"
            label={t('collections.background.title')}
            hint={t('collections.background.hint')}
            value={backgroundRefresh}
            onChange={(on) => change({ backgroundRefresh: on })}
          />
          <SwitchRow
            icon="notifications"
            label={t('collections.background.notifications')}
            hint={t('collections.background.notificationsHint')}
            disabled={!backgroundRefresh}
            value={notifications.on}
            onChange={notifications.set}
          />
        </Section>
        {backgroundRefresh && notifications.denied && (
          <Banner
            icon="notifications-off"
            tint="warn"
            text={t('collections.background.denied')}
            action={
              notifier.openSettings && {
                label: t('common.openSettings'),
                onPress: notifier.openSettings,
              }
            }
          />
        )}
        <Section title={t('collections.background.lastRun')}>
          <LastRun />
        </Section>
      </Body>
    </Screen>
  );
}
