import { useScrollToTop } from '@react-navigation/native';
import { useImperativeHandle, useRef, type Ref } from 'react';
import type { ListHandle } from './types';

/** Gives a list's handle to its owner, and to its tab, a second press of which goes to the top. */
export function useHandle(ref: Ref<ListHandle> | undefined, create: () => ListHandle) {
  const forTab = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(ref, create);
  useImperativeHandle(forTab, () => ({ scrollToTop: () => create().scrollTo({ y: 0 }) }));
  useScrollToTop(forTab);
}
