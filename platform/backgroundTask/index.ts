import {
  addExpirationListener,
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { SHORTEST_INTERVAL_MINUTES, TIME_BUDGET_MS, type BackgroundTask } from './types';

const NAME = 'refresh';

export const backgroundTask: BackgroundTask = {
  define: (work) =>
    defineTask(NAME, async () => {
      const time = new AbortController();
      const timer = setTimeout(() => time.abort(), TIME_BUDGET_MS);
      const expiry = addExpirationListener(() => time.abort());
      const succeeded = await work(time.signal).catch(() => false);
      clearTimeout(timer);
      expiry.remove();
      return succeeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
    }),
  setScheduled: (scheduled) =>
    scheduled
      ? registerTaskAsync(NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
      : unregisterTaskAsync(NAME),
  reach: async () =>
    (await getStatusAsync()) === BackgroundTaskStatus.Available ? 'always' : 'restricted',
};
