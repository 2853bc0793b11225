import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccentPicker } from '@/components/settings/AccentPicker';
import { Avatar } from '@/components/ui/Avatar';
import { Body } from '@/components/ui/Body';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { usePreferences } from '@/hooks/usePreferences';
import { TEXT_SIZES, THEMES } from '@/lib/preferences';

export default function AppearanceScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.appearance' });
  const { user } = useAccount();
  const [preferences, change] = usePreferences();
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <Body>
        <Section title={t('theme')}>
          <Segments
            label={t('theme')}
            options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
            value={preferences.theme}
            onChange={(theme) => change({ theme })}
          />
        </Section>
        <Section title={t('accent')}>
          <AccentPicker />
        </Section>
        <Section title={t('textSize')}>
          <View
            role="radiogroup"
            aria-label={t('textSize')}
            className="flex-row flex-wrap gap-1.5 p-1.5"
          >
            {TEXT_SIZES.map((textSize) => (
              <Chip
                key={textSize}
                label={t(`textSizes.${textSize}`)}
                selected={textSize === preferences.textSize}
                onPress={() => change({ textSize })}
                className="grow"
              />
            ))}
          </View>
        </Section>
        <Section title={t('preview')}>
          <View className="flex-row gap-3 p-2">
            <Avatar uri={user.avatarUrl} />
            <View className="flex-1 gap-1">
              <Text variant="name" className="max-w-full self-start">
                {user.name}
              </Text>
              <Text>
                {t('sample')}{' '}
                <Text variant="strong" tone="accent">
                  {t('sampleTag')}
                </Text>
              </Text>
            </View>
          </View>
        </Section>
      </Body>
    </Screen>
  );
}
