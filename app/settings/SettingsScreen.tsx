import { useTranslation } from 'react-i18next';
import { LockRow } from '@/components/lock/LockRow';
import { AccountRows } from '@/components/session/AccountRows';
import { AccountCard } from '@/components/settings/AccountCard';
import { ScreenRow } from '@/components/settings/ScreenRow';
import { SyncRows } from '@/components/sync/SyncRows';
import { Body } from '@/components/ui/Body';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { UsageRow } from '@/components/usage/UsageRow';
import { useWide } from '@/hooks/useLayout';
import { usePreferences } from '@/hooks/usePreferences';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const [{ backgroundRefresh }] = usePreferences();
  return (
    <Screen
      title={t('common.tabs.Settings')}
      subtitle={t('settings.subtitle')}
      leading={useWide() ? 'none' : 'back'}
    >
      <Body>
        <AccountCard />
        <Section title={t('settings.sections.sync')}>
          <SyncRows />
        </Section>
        <Section title={t('settings.sections.diary')}>
          <ScreenRow
            icon="archive"
            label={t('settings.transfer.label')}
            hint={t('settings.transfer.hint')}
            screen="Transfer"
          />
          <LockRow />
        </Section>
        <Section title={t('settings.sections.reading')}>
          <ScreenRow
            icon="color-palette"
            label={t('settings.appearance.title')}
            hint={t('settings.appearance.hint')}
            screen="Appearance"
          />
          <ScreenRow
            icon="time"
            label={t('settings.background.label')}
            hint={t(backgroundRefresh ? 'settings.background.on' : 'settings.background.off')}
            screen="BackgroundRefresh"
          />
          <ScreenRow
            icon="library"
            label={t('settings.readLater.label')}
            hint={t('settings.readLater.hint')}
            screen="ReadLater"
          />
          <UsageRow />
        </Section>
        <Section title={t('settings.sections.account')}>
          <AccountRows />
        </Section>
      </Body>
    </Screen>
  );
}
