import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type { Database } from '@/db/database';
import { createObservable } from '@/lib/observable';
import type { Accounts } from '@/services/accounts/types';
import { perAccount } from '@/services/context';
import { startWorkers } from '@/services/workers';
import { api } from './api';
import { filterSlice } from './filter';
import { preferencesSlice } from './preferences';

const rootReducer = combineSlices(api, preferencesSlice, filterSlice);

export function createStore(getAccounts: () => Accounts) {
  const reducer = persistReducer<ReturnType<typeof rootReducer>>(
    {
      key: 'device',
      storage: AsyncStorage,
      whitelist: [preferencesSlice.name, filterSlice.name],
      // A setting added by a later release takes its default.
      stateReconciler: autoMergeLevel2,
      // With a timeout, a slow read would be replaced by the defaults, switching the app lock off.
      timeout: 0,
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: getAccounts },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
    // A local query answers in a millisecond, so waiting for the next frame would be most of its time.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });

  const preferences = createObservable(store.getState().preferences);
  store.subscribe(() => preferences.set(store.getState().preferences));
  const rehydrated = new Promise<void>((resolve) => void persistStore(store, null, resolve));
  return { store, preferences, rehydrated };
}

export type Store = ReturnType<typeof createStore>['store'];

/** Refreshes queries as the database commits. The returned function forgets all that they hold. */
export function followDatabase(store: Store, db: Database): () => void {
  const stop = db.subscribe((changes) => store.dispatch(api.util.invalidateTags(changes)));
  return () => {
    stop();
    store.dispatch(api.util.resetApiState());
  };
}

/** Starts refreshing, sending and syncing, once an account. */
export const startAccountWork = perAccount(startWorkers);
