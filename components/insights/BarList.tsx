import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '@/locales/format';
import { useCachedAuthorsQuery } from '@/store/profiles';
import { Avatar } from '../ui/Avatar';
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
    <View className="grow">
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
              className="min-h-12 flex-row items-center gap-3 rounded-lg py-1"
            >
              {withFaces && <Face handle={bucket.key} />}
              <View className="flex-1 items-start gap-0.5">
                <View className="w-full flex-row items-baseline gap-2">
                  <Text variant="strong" tone={tone} numberOfLines={2} className="me-auto shrink">
                    {nameOf(chart, bucket)}
                  </Text>
                  {own && (
                    <Text variant="small" tone="muted">
                      {t('insights.compare.share', { percent: own.percent })}
                    </Text>
                  )}
                  <Text variant="name" tone={tone}>
                    {own
                      ? t('insights.percent', { percent: bucket.percent })
                      : formatNumber(bucket.posts.length)}
                  </Text>
                </View>
                <Bar
                  width={lengthOf(bucket.share)}
                  height={10}
                  color={bucket.notable ? 'accent' : 'accent-pale'}
                />
                {own && <Bar width={lengthOf(own.share)} height={MY_STROKE} color="ink" />}
              </View>
            </Tap>
          );
        })}
    </View>
  );
}

export function TopTen(props: ChartProps) {
  return <BarList {...props} buckets={props.buckets.slice(0, TOP)} />;
}
