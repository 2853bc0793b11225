import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/hooks/useAccount';
import { listedId } from '@/lib/post/facts';
import { readSearch } from '@/lib/search/query';
import { matchRanges } from '@/lib/words/matcher';
import { describeFailure } from '@/locales/failures';
import { useRunSearchMutation, useSearchResultsQuery } from '@/store/search';
import { ColumnPost } from '../post/ColumnPost';
import { RetryBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { ErrorState, Loading } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { SearchShortcuts } from './SearchShortcuts';

/** Shows a search's saved results at once, and fetches those that are newer. */
export function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { data: results, isFetching } = useSearchResultsQuery(text);
  const [run, { error, isLoading, originalArgs }] = useRunSearchMutation();
  const { terms } = readSearch(text);
  const retry = () => void run(originalArgs ?? { text, direction: 'newer' });

  useEffect(() => void run({ text, direction: 'newer' }), [text, online, run]);

  if (!results)
    return error && !isFetching ? <ErrorState error={error} onRetry={retry} /> : <Loading />;

  const end = results.cursor ? (
    <Button
      variant="soft"
      compact
      busy={isLoading}
      label={t('discussion.search.more')}
      onPress={() => void run({ text, direction: 'older' })}
      className="self-center"
    />
  ) : results.posts.length > 0 ? (
    <Text variant="small" tone="muted" className="p-4 text-center">
      {t('discussion.search.end')}
    </Text>
  ) : (
    <EmptyState
      icon="telescope"
      title={t('discussion.search.none.title')}
      hint={t('discussion.search.none.hint')}
    />
  );

  return (
    <>
      {error && (online || originalArgs?.direction === 'older') && (
        <RetryBanner text={describeFailure(error)} onRetry={retry} className="mx-3 mt-1" />
      )}
      <List
        data={results.posts}
        keyExtractor={listedId}
        keyboardDismissMode="on-drag"
        refreshing={isLoading && originalArgs?.direction === 'newer'}
        onRefresh={() => void run({ text, direction: 'newer' })}
        ListHeaderComponent={<SearchShortcuts terms={terms} />}
        ListFooterComponent={<View>{end}</View>}
        renderItem={({ item }) => <ColumnPost post={item} highlights={matchRanges(item, terms)} />}
      />
    </>
  );
}
