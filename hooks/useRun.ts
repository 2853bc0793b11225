import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import type { Store } from '@/store/store';

interface Mutation<Arg, Result> {
  initiate(
    arg: Arg,
    options: { track: boolean },
  ): ThunkAction<{ unwrap(): Promise<Result> }, unknown, unknown, UnknownAction>;
}

/** Runs a mutation without following its state, so the caller never re-renders for it. */
export function useRun() {
  const dispatch = useDispatch<Store['dispatch']>();
  return useCallback(
    <Arg, Result>(mutation: Mutation<Arg, Result>, arg: NoInfer<Arg>) =>
      dispatch(mutation.initiate(arg, { track: false })).unwrap(),
    [dispatch],
  );
}

export type Run = ReturnType<typeof useRun>;
