import type { Failure } from '@/lib/failure';
import { describeFailure } from '@/locales/failures';
import { RetryBanner } from '../ui/Banner';

/** Says why the messages on screen may be behind. */
export function InboxFailure({ failure, onRetry }: { failure: Failure; onRetry: () => void }) {
  return <RetryBanner text={describeFailure(failure)} onRetry={onRetry} className="mx-3 mt-2" />;
}
