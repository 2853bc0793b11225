import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/hooks/useGo';
import { bucketsOf } from '@/lib/insights/charts';
import { SMALLEST_SAMPLE, type ChartName } from '@/lib/insights/types';
import type { Post } from '@/lib/post/types';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Box } from '../ui/primitives';
import { Text } from '../ui/Text';
import { AttachmentGrid } from './AttachmentGrid';
import { BarList, TopTen } from './BarList';
import type { ChartProps } from './chart';
import { HourDial } from './HourDial';
import { KindRing } from './KindRing';
import { WeekdayBars } from './WeekdayBars';
import { WeekMap } from './WeekMap';
import { findingOf } from './words';

interface Look {
  icon: IconName;
  Drawing: ComponentType<ChartProps>;
  /** Its marks can be narrower than a thumb, so it is also offered as a list. */
  fine?: boolean;
}

const LOOKS: Record<ChartName, Look> = {
  hours: { icon: 'time', Drawing: HourDial, fine: true },
  weekdays: { icon: 'stats-chart', Drawing: WeekdayBars, fine: true },
  kinds: { icon: 'pie-chart', Drawing: KindRing },
  attachments: { icon: 'images', Drawing: AttachmentGrid },
  hashtags: { icon: 'pricetags', Drawing: TopTen },
  mentions: { icon: 'at', Drawing: TopTen },
  week: { icon: 'grid', Drawing: WeekMap, fine: true },
};

/** A card's padding and border, on both sides. */
const FRAME = 42;

function Heading({ chart, finding }: { chart: ChartName; finding: string }) {
  const { t } = useTranslation();
  return (
    <Box className="flex-1 items-start gap-1">
      <Text role="heading" aria-level={2} variant="overline" tone="muted" className="max-w-full">
        {t(`insights.charts.${chart}.title`)}
      </Text>
      <Text variant="heading" className="max-w-full">
        {finding}
      </Text>
    </Box>
  );
}

interface Props {
  chart: ChartName;
  handle: string;
  sample: Post[];
  mySample?: Post[];
  width: number;
}

export function ChartCard({ chart, handle, sample, mySample, width }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const [listed, setListed] = useState(false);
  const { icon, Drawing, fine } = LOOKS[chart];

  if (sample.length < SMALLEST_SAMPLE)
    return (
      <Card testID={`chart-${chart}`} className="grow flex-row items-center gap-4 p-5">
        <IconTile icon={icon} tint="muted" />
        <Heading chart={chart} finding={t('insights.tooFew.title')} />
      </Card>
    );

  const buckets = bucketsOf(chart, sample);
  const mine = mySample && bucketsOf(chart, mySample);
  const Shown = listed ? BarList : Drawing;
  return (
    <Card testID={`chart-${chart}`} className="grow gap-4 p-5">
      <Box className="gap-1.5">
        <Box className="flex-row gap-2">
          <Heading chart={chart} finding={findingOf(chart, buckets)} />
          {fine && (
            <IconButton
              variant="soft"
              icon={listed ? icon : 'list'}
              label={t(listed ? 'insights.asChart' : 'insights.asList', {
                chart: t(`insights.charts.${chart}.title`),
              })}
              onPress={() => setListed(!listed)}
              className="-me-1 -mt-1"
            />
          )}
        </Box>
        {mine && (
          <Box className="flex-row items-center gap-2">
            <Box className="h-[3px] w-4 rounded-full bg-ink" />
            <Text variant="label" tone="muted" className="shrink">
              {t('insights.compare.finding', { finding: findingOf(chart, mine) })}
            </Text>
          </Box>
        )}
      </Box>
      {buckets.length > 0 && (
        <Box className="grow justify-around gap-4">
          <Shown
            chart={chart}
            buckets={buckets}
            mine={mine}
            width={width - FRAME}
            onOpen={({ key }) => go('ChartPosts', { handle, chart, part: key })}
          />
        </Box>
      )}
    </Card>
  );
}
