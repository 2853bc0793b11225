import { useTranslation } from 'react-i18next';
import type { RunResult } from '@/db/collections/lastRun';
import { describeFailure } from '@/locales/failures';
import { formatTime } from '@/locales/format';
import { useLastRunQuery } from '@/store/refresh';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';

function Outcome({ run }: { run?: RunResult | null }) {
  const { t } = useTranslation();
  if (!run)
    return (
      <Row
        icon="time"
        tint="muted"
        label={t('collections.background.never')}
        hint={t('collections.background.neverHint')}
      />
    );

  const { at, newPosts, gathered, failure } = run;
  const posts = t('collections.background.newPosts', { count: newPosts });
  const lines: string[] = [t('collections.background.result', { posts, gathered })];
  if (failure)
    lines.push(
      failure.kind === 'cancelled' ? t('collections.background.stopped') : describeFailure(failure),
    );
  return (
    <Row
      icon={failure ? 'alert-circle' : 'checkmark-circle'}
      tint={failure ? 'warn' : 'good'}
      label={formatTime(at, 'moment')}
      hint={lines.join('\n')}
    />
  );
}

export function LastRun() {
  return (
    <Loaded query={useLastRunQuery(undefined)} shape="row">
      {(run) => <Outcome run={run} />}
    </Loaded>
  );
}
