export interface Observable<T> {
  get: () => T;
  subscribe: (listener: () => void) => () => void;
}

/** A value that React can follow with `useObservable`, for state that belongs in no table. */
export function createObservable<T>(initial: T): Observable<T> & { set: (value: T) => void } {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
