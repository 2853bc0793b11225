import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/hooks/useAccount';
import { useProfile, type ProfileState } from '@/hooks/useProfile';
import { SAMPLE_SIZE, SMALLEST_SAMPLE } from '@/lib/insights/types';
import { describeFailure } from '@/locales/failures';
import { LoadFailure } from '../profile/LoadFailure';
import { Withheld } from '../profile/Withheld';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ErrorState } from '../ui/Loaded';
import { SwitchRow } from '../ui/Row';
import { ChartGrid } from './ChartGrid';
import { ChartsLoading } from './ChartsLoading';

/** A sample that is still arriving is not drawn: its findings would change under the reader. */
const settledSample = ({ saved, loading }: ProfileState) =>
  (!(saved?.hasOlder && loading) && saved?.posts) || undefined;

function useComparison() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [value, onChange] = useState(false);
  const state = useProfile(user.handle, value ? SAMPLE_SIZE : 0);
  const sample = value ? settledSample(state) : undefined;
  const enough = sample && sample.length >= SMALLEST_SAMPLE;

  function hint() {
    if (!value) return t('insights.compare.hint');
    if (enough) return t('insights.compare.shown', { count: sample.length });
    if (state.error) return t('insights.compare.failed', { reason: describeFailure(state.error) });
    if (sample) return t('insights.compare.tooFew', { count: SMALLEST_SAMPLE });
    return t('insights.compare.loading');
  }

  return { mySample: enough ? sample : undefined, control: { value, onChange, hint: hint() } };
}

interface Props {
  handle: string;
  state: ProfileState;
  width: number;
}

export default function AccountCharts({ handle, state, width }: Props) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { mySample, control } = useComparison();
  const { saved, error } = state;
  const sample = settledSample(state);

  // The device answers at once, so a skeleton here would only flash.
  if (width === 0 || (saved === undefined && !error)) return null;
  if (saved?.refusal) return <Withheld refusal={saved.refusal} />;
  if (!saved || !sample)
    return error ? <ErrorState error={error} onRetry={state.refresh} /> : <ChartsLoading />;
  const tooFew = sample.length < SMALLEST_SAMPLE;
  return (
    <View className="gap-3">
      <LoadFailure state={state} partial={saved.hasOlder} />
      <ChartGrid handle={handle} sample={sample} mySample={mySample} width={width}>
        {tooFew && (
          <Banner
            icon="information-circle"
            text={t('insights.tooFew.hint', { count: SMALLEST_SAMPLE })}
          />
        )}
        {!tooFew && saved.profile?.id !== user.id && (
          <Card className="p-2">
            <SwitchRow icon="git-compare" label={t('insights.compare.label')} {...control} />
          </Card>
        )}
      </ChartGrid>
    </View>
  );
}
