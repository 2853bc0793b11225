import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { MOVED, SKIPPED, type Tally } from '@/lib/transfer/types';

const GROUPS = {
  exported: { names: MOVED, icon: 'checkmark-circle', tone: 'good' },
  added: { names: MOVED, icon: 'add-circle', tone: 'good' },
  skipped: { names: SKIPPED, icon: 'remove-circle-outline', tone: 'muted' },
} as const;

export function Counts({ group, tally }: { group: keyof typeof GROUPS; tally: Tally }) {
  const { t } = useTranslation();
  const { names, icon, tone } = GROUPS[group];
  const counted = names.filter((name) => tally[name]);
  if (counted.length === 0) return null;
  return (
    <Section title={t(`transfer.job.${group}`)}>
      {counted.map((name) => (
        <View key={name} className="flex-row items-center gap-3 px-3 py-2.5">
          <Icon name={icon} tone={tone} />
          <Text variant="strong" className="shrink">
            {t(`transfer.counts.${name}`, { count: tally[name] ?? 0 })}
          </Text>
        </View>
      ))}
    </Section>
  );
}
