import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/locales/format';
import { useCachedAuthorsQuery } from '@/store/profiles';
import { Avatar } from '../ui/Avatar';
import { Box } from '../ui/primitives';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { Bar } from './Bar';
import { counterpart, MY_STROKE, shareScale, type ChartProps } from './chart';
import { describe, nameOf } from './words';

const TOP = 10;
const FACE_ROOM = 52;

/** Reading an account is billed, so only those already seen have their picture. */
function Face({ handle }: { handle: string }) {
  const { data: authors } = useCachedAuthorsQuery();
  const author = authors?.find((each) => each.handle.toLowerCase() === handle);
  return <Avatar uri={author?.avatarUrl ?? null} size="small" />;
}

/** Any chart as rows, each large enough for a thumb and reached by keyboard and screen reader. */
export function BarList(props: ChartProps) {
  const { t } = useTranslation();
  const { chart, buckets, mine, width, onOpen } = props;
  const withFaces = chart === 'mentions';
  const lengthOf = shareScale(props, [0, width - (withFaces ? FACE_ROOM : 0)]);
  return (
    <Box className="grow">
      {buckets
        .filter((bucket) => bucket.share > 0)
        .map((bucket) => {
          const own = counterpart(bucket, mine);
          const tone = bucket.notable ? 'accent' : 'ink';
          return (
            <Tap
              key={bucket.key}
              label={describe(chart, bucket, own)}
              onPress={() => onOpen(bucket)}
              className="min-h-12 flex-row items-center gap-3 rounded-lg py-1.5"
            >
              {withFaces && <Face handle={bucket.key} />}
              <Box className="flex-1 items-start gap-0.5">
                <Box className="w-full flex-row flex-wrap items-baseline gap-x-2">
                  <Box className="min-w-[55%] flex-1 items-start">
                    <Text variant="strong" tone={tone} numberOfLines={1}>
                      {nameOf(chart, bucket)}
                    </Text>
                  </Box>
                  <Box className="ms-auto flex-row items-baseline gap-2">
                    {own && (
                      <Text variant="small" tone="muted">
                        {t('insights.compare.share', { percent: own.percent })}
                      </Text>
                    )}
                    <Box className="min-w-9 items-end">
                      <Text variant="name" tone={tone}>
                        {own
                          ? t('insights.percent', { percent: bucket.percent })
                          : formatNumber(bucket.posts.length)}
                      </Text>
                    </Box>
                  </Box>
                </Box>
                <Bar
                  length={lengthOf(bucket.share)}
                  height={10}
                  color={bucket.notable ? 'accent' : 'accent-pale'}
                />
                {own && <Bar length={lengthOf(own.share)} height={MY_STROKE} color="ink" />}
              </Box>
            </Tap>
          );
        })}
    </Box>
  );
}

export function TopTen(props: ChartProps) {
  return <BarList {...props} buckets={props.buckets.slice(0, TOP)} />;
}
