import { catchUpOf } from '@/store/refresh';
import { useAccount } from './useAccount';
import { useObservable } from './useObservable';

/** The refresh that runs by itself as the app opens or returns. */
export function useCatchUp() {
  const { busy, failure } = catchUpOf(useAccount());
  return { busy: useObservable(busy), failure: useObservable(failure) };
}
