import { quietly } from '@/lib/quietly';
import { MINUTE } from '@/lib/time';
import {
  SHORTEST_INTERVAL_MINUTES,
  TIME_BUDGET_MS,
  type BackgroundTask,
  type BackgroundWork,
} from './types';

let defined: BackgroundWork | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

function runIfHidden() {
  if (document.hidden && defined) quietly(defined(AbortSignal.timeout(TIME_BUDGET_MS)));
}

/** A browser's only background is a tab that is open and out of view. */
export const backgroundTask: BackgroundTask = {
  define(work) {
    defined = work;
  },
  async setScheduled(scheduled) {
    clearInterval(timer);
    if (scheduled) timer = setInterval(runIfHidden, SHORTEST_INTERVAL_MINUTES * MINUTE);
  },
  reach: async () => 'whileOpen',
};
