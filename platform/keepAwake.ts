import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'long-job';

/** Keeps the screen on, since a phone that locks suspends the app. A device may refuse, to save power. */
export async function keepingAwake<Result>(work: Promise<Result>): Promise<Result> {
  const awake = activateKeepAwakeAsync(TAG).catch(() => {});
  try {
    return await work;
  } finally {
    awake.then(() => deactivateKeepAwake(TAG)).catch(() => {});
  }
}
