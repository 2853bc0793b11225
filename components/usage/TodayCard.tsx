import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDollars } from '@/lib/usage/dollars';
import { startOfBillingDay } from '@/lib/usage/prices';
import type { UsageSummary } from '@/lib/usage/summary';

const TALLEST_BAR = 72;
const SHORTEST_BAR = 6;

function Week({ days }: Pick<UsageSummary, 'days'>) {
  const { t } = useTranslation();
  const most = Math.max(...days.map(({ dollars }) => dollars));
  const names = new Intl.DateTimeFormat(undefined, { weekday: 'long', timeZone: 'UTC' });
  // A letter fits under its bar at any text size and in any language.
  const letters = new Intl.DateTimeFormat(undefined, { weekday: 'narrow', timeZone: 'UTC' });
  return (
    <View role="group" aria-label={t('network.usage.week')} className="flex-row items-end gap-1.5">
      {days.map(({ day, dollars }, index) => {
        const start = startOfBillingDay(day);
        const isToday = index === days.length - 1;
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={t('network.usage.dayTotal', {
              day: names.format(start),
              amount: formatDollars(dollars),
            })}
            className="flex-1 items-center gap-1.5"
          >
            <View
              className={`w-full rounded-xl ${dollars === 0 ? 'bg-rule' : isToday ? 'bg-accent' : 'bg-accent-pale'}`}
              style={{ height: Math.max(SHORTEST_BAR, (TALLEST_BAR * dollars) / (most || 1)) }}
            />
            <Text variant="micro" tone={isToday ? 'ink' : 'muted'}>
              {letters.format(start)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function TodayCard({ usage, dayEndsAt }: { usage: UsageSummary; dayEndsAt: number }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-4 p-5">
      <View className="items-start gap-1">
        <Text variant="overline" tone="muted">
          {t('network.usage.today')}
        </Text>
        <Text variant="display" testID="usage-today">
          {formatDollars(usage.total)}
        </Text>
      </View>
      <Week days={usage.days} />
      <Text variant="small" tone="muted">
        {t('network.usage.resets', { time: dayEndsAt })}
      </Text>
    </Card>
  );
}
