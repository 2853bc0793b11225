import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/locales/failures';
import { formatTime } from '@/locales/format';
import { useLastRunQuery } from '@/store/refresh';
import { ErrorState, Loading } from '../ui/Loaded';
import { Row } from '../ui/Row';

export function LastRun() {
  const { t } = useTranslation();
  const { data: run, error, refetch } = useLastRunQuery(undefined);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (run === undefined) return <Loading shape="row" />;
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
