import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { ignoreFailure, quietly } from '@/lib/quietly';

const TAG = 'long-job';

/** Keeps the screen on, since a phone that locks suspends the app. A device may refuse, to save power. */
export async function keepingAwake<Result>(work: Promise<Result>): Promise<Result> {
  const awake = ignoreFailure(activateKeepAwakeAsync(TAG));
  try {
    return await work;
  } finally {
    quietly(awake.then(() => deactivateKeepAwake(TAG)));
  }
}
