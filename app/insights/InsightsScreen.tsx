import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountPicker } from '@/components/insights/AccountPicker';
import { AccountRow } from '@/components/insights/AccountRow';
import { ChartPlace, createChartPlace } from '@/components/insights/chartPlace';
import { Insights } from '@/components/insights/Insights';
import { Body } from '@/components/ui/Body';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { useProfile } from '@/hooks/useProfile';
import { SAMPLE_SIZE } from '@/lib/insights/types';

export default function InsightsScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const go = useGo();
  const [handle, setHandle] = useState(user.handle);
  const [picking, setPicking] = useState(false);
  const [place] = useState(createChartPlace);
  const { setScroller, setHead, onScroll } = place;
  const state = useProfile(handle, SAMPLE_SIZE);
  const isMine = handle.toLowerCase() === user.handle.toLowerCase();
  const account =
    state.saved?.profile ?? (isMine ? user : { handle, name: handle, avatarUrl: null });

  return (
    <Screen
      title={t('insights.title')}
      subtitle={t(isMine ? 'insights.yourHabits' : 'insights.theirHabits')}
      actions={<RefreshButton busy={state.loading} onPress={state.refresh} />}
    >
      <Body key={handle} ref={setScroller} onScroll={onScroll} className="max-w-5xl p-3">
        <View ref={setHead} collapsable={false} className="gap-3">
          <Card className="flex-row items-center p-2 pe-4">
            <AccountRow
              account={account}
              label={t('insights.picker.open', { name: account.name })}
              onPress={() => go('Profile', { handle })}
              className="flex-1"
            />
            <IconButton
              variant="soft"
              icon="people"
              label={t('insights.picker.title')}
              onPress={() => setPicking(true)}
            />
          </Card>
          <ChartPlace value={place}>
            <Insights handle={handle} state={state} />
          </ChartPlace>
        </View>
      </Body>
      {picking && (
        <AccountPicker
          onClose={() => setPicking(false)}
          onChoose={(chosen) => {
            setHandle(chosen);
            setPicking(false);
          }}
        />
      )}
    </Screen>
  );
}
