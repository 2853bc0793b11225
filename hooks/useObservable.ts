import { useSyncExternalStore } from 'react';
import type { Observable } from '@/lib/observable';

export const useObservable = <T>(value: Observable<T>) =>
  useSyncExternalStore(value.subscribe, value.get);
