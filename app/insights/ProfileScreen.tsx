import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChartPlace, createChartPlace } from '@/components/insights/chartPlace';
import { Insights } from '@/components/insights/Insights';
import { ColumnPost } from '@/components/post/ColumnPost';
import { LoadFailure } from '@/components/profile/LoadFailure';
import { PostsEnd } from '@/components/profile/PostsEnd';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { Withheld } from '@/components/profile/Withheld';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ErrorState, Loading } from '@/components/ui/Loaded';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useAccount } from '@/hooks/useAccount';
import { useProfile, type ProfileState } from '@/hooks/useProfile';
import { parseHandle } from '@/lib/handle';
import { SAMPLE_SIZE } from '@/lib/insights/types';
import { listedId } from '@/lib/post/facts';
import { openLink } from '@/platform/links';

const TABS = ['posts', 'insights'] as const;

/** Each post is billed, so the whole sample waits until its charts are opened. */
const PAGE_SIZE = 20;

const COLUMN = 'w-full max-w-2xl self-center';

function NoProfile({ state: { saved, error, refresh } }: { state: ProfileState }) {
  if (saved?.refusal) return <Withheld refusal={saved.refusal} />;
  return error ? <ErrorState error={error} onRetry={refresh} /> : <Loading />;
}

export default function ProfileScreen({ handle: linked }: { handle: string }) {
  const { t } = useTranslation();
  const { session } = useAccount();
  const handle = parseHandle(linked) ?? linked;
  const [tab, setTab] = useState<(typeof TABS)[number]>('posts');
  const [place] = useState(createChartPlace);
  const { setScroller, setHead, onScroll } = place;
  const onPosts = tab === 'posts';
  const state = useProfile(handle, onPosts ? PAGE_SIZE : SAMPLE_SIZE);
  const profile = state.saved?.profile;
  const posts = state.saved?.posts ?? [];
  const openOnNetwork = () =>
    void openLink(`${session.config().webUrl}/${encodeURIComponent(handle)}`);

  return (
    <Screen
      title={t('insights.profile.title')}
      subtitle={profile?.name}
      actions={
        <>
          <IconButton
            icon="open-outline"
            label={t('insights.profile.onNetwork')}
            onPress={openOnNetwork}
          />
          <RefreshButton busy={state.loading} onPress={state.refresh} />
        </>
      }
    >
      {profile ? (
        <List
          ref={setScroller}
          onRest={onScroll}
          data={onPosts ? posts : []}
          keyExtractor={listedId}
          refreshing={state.refreshing}
          onRefresh={state.refresh}
          renderItem={({ item }) => <ColumnPost post={item} />}
          ListHeaderComponent={
            <View ref={setHead} collapsable={false} className={`gap-3 pb-3 pt-1 ${COLUMN}`}>
              <ProfileCard profile={profile} onOpenLink={openLink} />
              <Segments
                options={TABS.map((value) => ({
                  value,
                  label: t(`insights.profile.tabs.${value}`),
                }))}
                value={tab}
                onChange={setTab}
              />
              {onPosts && <LoadFailure state={state} />}
            </View>
          }
          ListFooterComponent={
            <View className={COLUMN}>
              {onPosts ? (
                <PostsEnd
                  state={state}
                  onOlder={() => state.extendTo(posts.length + PAGE_SIZE)}
                  onNetwork={openOnNetwork}
                />
              ) : (
                <ChartPlace value={place}>
                  <Insights handle={handle} state={state} />
                </ChartPlace>
              )}
            </View>
          }
        />
      ) : (
        <NoProfile state={state} />
      )}
    </Screen>
  );
}
