import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Progress } from '@/components/ui/Progress';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/components/ui/tones';
import { useGo } from '@/hooks/useGo';
import { MOVED, type JobState } from '@/lib/transfer/types';
import { describeFailure } from '@/locales/failures';
import { Counts } from './Counts';

const LOOKS = {
  running: { icon: 'swap-vertical', tint: 'accent' },
  done: { icon: 'checkmark', tint: 'good' },
  stopped: { icon: 'alert', tint: 'warn' },
} as const;

/** What the job means for the diary, where its counts do not say so. */
function consequenceOf({ kind, outcome, tally }: JobState) {
  if (!outcome) return 'keepOpen';
  if (kind === 'export') return null;
  const changed = MOVED.some((name) => tally[name]);
  if (outcome === 'done') return changed ? null : 'nothingNew';
  return changed ? 'partial' : 'unchanged';
}

interface Props {
  job: JobState;
  onCancel: () => void;
  onDismiss: () => void;
  onHandOver: () => void;
}

export function JobReport({ job, onCancel, onDismiss, onHandOver }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const { kind, step, progress, tally, outcome } = job;
  const failure = outcome === 'done' ? null : outcome;
  const stage = failure ? 'stopped' : outcome ? 'done' : 'running';
  const { icon, tint } = LOOKS[stage];
  const consequence = consequenceOf(job);
  const exporting = kind === 'export';
  const tab = kind === 'restore' ? 'Diary' : 'Collections';

  return (
    <>
      <Card className="gap-3 p-6">
        <View
          className={`size-20 items-center justify-center self-center rounded-panel ${TINTS[tint]}`}
        >
          <Icon name={icon} tone={tint} size={36} />
        </View>
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="figure"
          className="text-center"
        >
          {t(`transfer.job.${stage}.${kind}`)}
        </Text>
        {!outcome && (
          <>
            <Text variant="strong" className="text-center">
              {t(`transfer.job.steps.${step}`)}
            </Text>
            <View className="h-6 justify-center">
              {progress === null ? (
                <Spinner />
              ) : (
                <Progress label={t(`transfer.job.steps.${step}`)} value={progress} />
              )}
            </View>
          </>
        )}
        {failure && failure.kind !== 'cancelled' && (
          <Text role="alert" variant="strong" className="text-center">
            {describeFailure(failure)}
          </Text>
        )}
        {consequence && (
          <Text tone="muted" className="pb-2 text-center web:text-balance">
            {t(`transfer.job.${consequence}`)}
          </Text>
        )}
        {exporting && stage === 'done' && (
          <Button
            icon="share-outline"
            label={t('transfer.job.handOver')}
            onPress={onHandOver}
            className="mt-2"
          />
        )}
        {!exporting && stage === 'done' && (
          <Button label={t(`transfer.job.open${tab}`)} onPress={() => go(tab)} className="mt-2" />
        )}
        <Button
          variant="quiet"
          label={t(outcome ? 'common.done' : 'common.cancel')}
          onPress={outcome ? onDismiss : onCancel}
        />
      </Card>
      {!(exporting && failure) && (
        <>
          <Counts group={exporting ? 'exported' : 'added'} tally={tally} />
          <Counts group="skipped" tally={tally} />
        </>
      )}
    </>
  );
}
