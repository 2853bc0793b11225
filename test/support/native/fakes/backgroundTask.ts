import { systemEvent } from '../appProcess';
import { definedTasks, registeredTasks } from './taskManager';

const expiry = systemEvent();

/** Tells the running tasks that their time is up, as iOS does. */
export const expireTasks = () => expiry.emit();

/** Runs every registered task as the system would, and gives their results. */
export const runTasks = () =>
  Promise.all(
    [...registeredTasks.keys()].map((taskName) =>
      definedTasks.get(taskName)({ data: null, error: null, executionInfo: { taskName } }),
    ),
  );

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const BackgroundTaskStatus = { Restricted: 1, Available: 2 };
export const getStatusAsync = async () => BackgroundTaskStatus.Available;
export const addExpirationListener = expiry.addListener;
export const unregisterTaskAsync = async (name) => void registeredTasks.delete(name);

export async function registerTaskAsync(name, options = {}) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  registeredTasks.set(name, options);
}
