import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OutboxBanner } from '@/components/compose/OutboxBanner';
import { FeedPane } from '@/components/timeline/FeedPane';
import { FilterBar } from '@/components/timeline/FilterBar';
import { FiltersSheet } from '@/components/timeline/FiltersSheet';
import { StaleBanner } from '@/components/timeline/StaleBanner';
import { useFeedRefresh } from '@/components/timeline/useFeedRefresh';
import { IconButton } from '@/components/ui/IconButton';
import { MainButton } from '@/components/ui/MainButton';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { LimitBanner } from '@/components/usage/LimitBanner';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { useWide } from '@/hooks/useLayout';
import { FEEDS, type Feed } from '@/lib/timeline/rows';
import { showFailure, showMenu } from '@/store/overlays';
import { useMarkAllReadMutation } from '@/store/timeline';

export default function TimelineScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const wide = useWide();
  const { user } = useAccount();
  const [feed, setFeed] = useState<Feed>('home');
  const [filtering, setFiltering] = useState(false);
  const [markAllRead] = useMarkAllReadMutation();
  const refresh = useFeedRefresh(feed);

  const openMenu = () =>
    showMenu({
      title: t('common.tabs.Timeline'),
      items: [
        {
          icon: 'checkmark-done',
          label: t('timeline.markAllRead'),
          onPress: () => void markAllRead(feed).unwrap().catch(showFailure),
        },
        { icon: 'document-text', label: t('timeline.drafts'), onPress: () => go('Drafts') },
      ],
    });

  return (
    <Screen
      title={t('common.tabs.Timeline')}
      subtitle={t('post.handle', { handle: user.handle })}
      actions={
        <>
          <RefreshButton busy={refresh.busy} onPress={refresh.press} />
          <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />
          {!wide && (
            <IconButton
              icon="settings"
              label={t('common.tabs.Settings')}
              onPress={() => go('Settings')}
            />
          )}
        </>
      }
    >
      <LimitBanner />
      <StaleBanner />
      <OutboxBanner />
      <View className="flex-row items-center gap-2 px-3 pt-2.5">
        <Segments
          options={FEEDS.map((value) => ({ value, label: t(`timeline.feeds.${value}`) }))}
          value={feed}
          onChange={setFeed}
          className="flex-1"
        />
        <IconButton icon="search" label={t('timeline.search')} onPress={() => go('Search')} />
      </View>
      <FilterBar onPress={() => setFiltering(true)} />
      <MainButton icon="add" label={t('timeline.compose')} onPress={() => go('Compose')} />
      <FeedPane
        key={feed}
        feed={feed}
        refresh={refresh}
        onChangeFilters={() => setFiltering(true)}
      />
      {filtering && <FiltersSheet onClose={() => setFiltering(false)} />}
    </Screen>
  );
}
