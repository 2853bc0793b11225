import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PartStepper } from '@/components/insights/PartStepper';
import { ColumnPost } from '@/components/post/ColumnPost';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useGo } from '@/hooks/useGo';
import { bucketsOf } from '@/lib/insights/charts';
import { CHART_NAMES } from '@/lib/insights/types';
import { listedId } from '@/lib/post/facts';
import { useSavedProfileQuery } from '@/store/profiles';
import type { InsightsParams } from './routes';

/** The posts behind one bar or slice. They come from the saved sample, so opening it is free. */
export default function ChartPostsScreen({
  handle,
  chart: linked,
  part,
}: InsightsParams['ChartPosts']) {
  const { t } = useTranslation();
  const go = useGo();
  const navigation = useNavigation<NavigationProp<InsightsParams, 'ChartPosts'>>();
  const query = useSavedProfileQuery(handle.toLowerCase());
  const chart = CHART_NAMES.find((name) => name === linked);
  const sample = query.data?.posts ?? [];
  const buckets = chart && sample.length > 0 ? bucketsOf(chart, sample) : [];
  const bucket = buckets.find(({ key }) => key === part);

  return (
    <Screen
      title={t(chart ? `insights.charts.${chart}.title` : 'insights.title')}
      subtitle={query.data?.profile?.name}
      actions={
        chart === 'mentions' && (
          <IconButton
            icon="person"
            label={t('insights.picker.open', { name: `@${part}` })}
            onPress={() => go('Profile', { handle: part })}
          />
        )
      }
    >
      {chart && bucket && (
        <PartStepper
          chart={chart}
          buckets={buckets}
          shown={bucket}
          sampleSize={sample.length}
          onStep={({ key }) => navigation.setParams({ part: key })}
        />
      )}
      <Loaded query={query}>
        {() =>
          bucket?.posts.length ? (
            <List
              key={part}
              data={bucket.posts}
              keyExtractor={listedId}
              renderItem={({ item }) => <ColumnPost post={item} />}
            />
          ) : (
            <EmptyState
              icon="stats-chart"
              title={t('insights.behind.empty.title')}
              hint={t('insights.behind.empty.hint')}
              action={{
                label: t('insights.behind.empty.action'),
                onPress: () => go('Profile', { handle }),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
