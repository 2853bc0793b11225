import { onKill } from '../appProcess';

/** A definition lasts as long as the app's process; a registration is kept by the system. */
export const definedTasks = new Map();
export const registeredTasks = new Map();
beforeEach(() => registeredTasks.clear());

export function defineTask(name, task) {
  definedTasks.set(name, task);
  onKill(() => definedTasks.delete(name));
}
