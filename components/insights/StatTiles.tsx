import { useTranslation } from 'react-i18next';
import { chunk } from '@/lib/chunk';
import { rhythmOf } from '@/lib/insights/rhythm';
import type { Post } from '@/lib/post/types';
import { formatNumber } from '@/locales/format';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Box } from '../ui/primitives';
import { Text } from '../ui/Text';
import type { Tint } from '../ui/tones';

interface Tile {
  icon: IconName;
  tint: Tint;
  value: number;
  label: string;
}

/** The shortest period in which the account posts at least once. */
function paceOf(perDay: number) {
  if (perDay >= 1) return ['perDay', perDay] as const;
  return perDay * 7 >= 1
    ? (['perWeek', perDay * 7] as const)
    : (['perYear', perDay * 365] as const);
}

/** What the charts are made of: the sample's size, dates and time zone, and its rhythm. */
export function StatTiles({ sample, across }: { sample: Post[]; across: number }) {
  const { t } = useTranslation();
  const { from, to, spanDays, activeDays, postsPerDay, longestStreak } = rhythmOf(sample);
  const [period, pace] = paceOf(postsPerDay);
  const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone.replace(/_/g, ' ');
  const tiles: Tile[] = [
    { icon: 'layers', tint: 'accent', value: sample.length, label: t('insights.sample.size') },
    {
      icon: 'pulse',
      tint: 'danger',
      value: Math.round(pace * 10) / 10,
      label: t(`insights.sample.${period}`),
    },
    {
      icon: 'calendar',
      tint: 'good',
      value: activeDays,
      label: t('insights.sample.activeDays', { count: spanDays }),
    },
    { icon: 'flame', tint: 'warn', value: longestStreak, label: t('insights.sample.streak') },
  ];
  return (
    <Box className="gap-3">
      <Text variant="small" tone="muted" className="px-3 text-center">
        {t('insights.sample.range', { count: sample.length, from, to, zone })}
      </Text>
      {chunk(tiles, across).map((row, index) => (
        <Box key={index} className="flex-row gap-3">
          {row.map(({ icon, tint, value, label }) => (
            <Card key={icon} accessible className="flex-1 items-start gap-2 p-4">
              <Box className="max-w-full flex-row flex-wrap items-center gap-x-3 gap-y-2">
                <IconTile icon={icon} tint={tint} />
                <Text variant="figure">{formatNumber(value)}</Text>
              </Box>
              <Text variant="label" tone="muted" className="max-w-full">
                {label}
              </Text>
            </Card>
          ))}
        </Box>
      ))}
    </Box>
  );
}
