import { useTranslation } from 'react-i18next';
import type { CollectionSummary } from '@/db/collections/read';
import { useNow } from '@/hooks/useNow';
import { usePreferences } from '@/hooks/usePreferences';
import { SMALLEST_SEARCH } from '@/lib/search/reach';
import { billingDay } from '@/lib/usage/prices';
import { describeFailure } from '@/locales/failures';
import { useDismissGapsMutation, useRunCollectionMutation } from '@/store/collections';
import { useWithinBudgetQuery } from '@/store/refresh';
import { Banner } from '../ui/Banner';
import { useWhen } from './useWhen';

/** Every reason why a smart collection may be missing posts. */
export function RunNotices({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const when = useWhen();
  const [{ dailyBudget }] = usePreferences();
  const withinBudget = useWithinBudgetQuery({
    posts: collection.searchNetwork ? SMALLEST_SEARCH : 1,
    day: billingDay(useNow()),
    budget: dailyBudget,
  });
  const [dismissGaps] = useDismissGapsMutation();
  const [run, { isLoading: retrying }] = useRunCollectionMutation();
  const { id, state, searchNetwork, hasSearched, failure, gaps } = collection;

  if (state === 'paused')
    return <Banner icon="pause" tint="warn" text={t('collections.detail.pausedHint')} />;
  return (
    <>
      {withinBudget.data === false && (
        <Banner icon="wallet" tint="warn" text={t('failures.budgetSpent')} />
      )}
      {searchNetwork && (retrying || (!hasSearched && !failure)) && (
        <Banner icon="globe" text={t('collections.detail.awaitingSearch')} />
      )}
      {searchNetwork && failure && !retrying && (
        <Banner
          icon="alert-circle"
          tint="warn"
          text={t('collections.detail.searchFailed', { reason: describeFailure(failure) })}
          action={{ label: t('common.retry'), onPress: () => run(id) }}
        />
      )}
      {gaps.length > 0 && (
        <Banner
          icon="cut"
          tint="muted"
          text={gaps
            .map(({ cause, from, to }) =>
              t(`collections.detail.gap.${cause}`, { from: when(from), to: when(to) }),
            )
            .join('\n')}
          action={{ label: t('collections.detail.dismiss'), onPress: () => dismissGaps(id) }}
        />
      )}
    </>
  );
}
