import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchResults } from '@/components/search/SearchResults';
import { RecentSearches } from '@/components/search/RecentSearches';
import { SearchField } from '@/components/ui/Field';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { postIdIn } from '@/lib/post/addresses';
import { tidySearch } from '@/lib/search/query';
import type { DiscussionParams } from './routes';

export default function SearchScreen({ query = '' }: { query?: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const navigation = useNavigation<NativeStackNavigationProp<DiscussionParams, 'Search'>>();
  const { session } = useAccount();
  const [typed, setTyped] = useState(query);
  const [runs, setRuns] = useState(0);
  const text = tidySearch(query);

  // Every result is billed, so a search runs when it is submitted and not as it is typed.
  function submit(entered: string) {
    const id = postIdIn(entered, session.config().webUrl);
    if (id) return go('Post', { id });
    setTyped(entered);
    if (tidySearch(entered) === text) setRuns(runs + 1);
    else navigation.setParams({ query: tidySearch(entered) || undefined });
  }

  return (
    <Screen
      title={t('discussion.search.title')}
      subtitle={t('discussion.search.subtitle')}
      actions={text !== '' && <RefreshButton onPress={() => submit(text)} />}
    >
      <SearchField
        label={t('discussion.search.field')}
        value={typed}
        autoFocus={text === ''}
        onChangeText={(next) => (next ? setTyped(next) : submit(''))}
        onSubmitEditing={() => submit(typed)}
        className="w-full max-w-[696px] self-center px-3 pb-1 pt-3"
      />
      {text ? (
        <SearchResults key={`${runs} ${text}`} text={text} />
      ) : (
        <RecentSearches onChoose={submit} />
      )}
    </Screen>
  );
}
