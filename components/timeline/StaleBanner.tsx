import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useAccount';
import { useCatchUp } from '@/hooks/useCatchUp';
import type { Failure } from '@/lib/failure';
import { isBlockage } from '@/lib/failure/network';
import { describeFailure } from '@/locales/failures';
import { showFailure } from '@/store/overlays';
import { useHomeCursorQuery, useRefreshMutation } from '@/store/refresh';
import { RetryBanner } from '../ui/Banner';

const hasOwnBanner = (failure: Failure) =>
  isBlockage(failure) || ['rateLimited', 'offline', 'signedOut'].includes(failure.kind);

function Reason({ failure }: { failure: Failure }) {
  const { t } = useTranslation();
  const [refresh] = useRefreshMutation();
  const retry = () => void refresh(undefined).unwrap().catch(showFailure);
  // A feed that has never been fetched shows the failure in place of its posts.
  if (!useHomeCursorQuery(undefined).data?.fetched) return null;
  return (
    <RetryBanner
      text={t('timeline.stale', { reason: describeFailure(failure) })}
      onRetry={retry}
      className="mx-3 mt-2"
    />
  );
}

/** Keeps saved posts from passing for the latest when the app could not catch up. */
export function StaleBanner() {
  const { failure } = useCatchUp();
  return useOnline() && failure && !hasOwnBanner(failure) ? <Reason failure={failure} /> : null;
}
