import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useAccount';
import type { ProfileState } from '@/hooks/useProfile';
import { describeFailure } from '@/locales/failures';
import { RetryBanner } from '../ui/Banner';

/** Says why saved posts may be behind. Offline, the screen's own strip says as much. */
export function LoadFailure({ state, partial }: { state: ProfileState; partial?: boolean }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!state.error || !state.saved?.posts || !(online || partial)) return null;
  const reason = describeFailure(state.error);
  return (
    <RetryBanner
      text={t(partial ? 'insights.partial' : 'insights.stale', { reason })}
      onRetry={state.refresh}
    />
  );
}
