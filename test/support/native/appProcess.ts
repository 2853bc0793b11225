import path from 'node:path';

let current = { cleanups: [], alive: true };

/** Registers what the system does when the running app's process ends. */
export const onKill = (cleanup) => void current.cleanups.push(cleanup);

/** Wraps calls into the system so that an app that has been killed never hears their answers. */
export function ownedByApp() {
  const owner = current;
  const silence = () => (owner.alive ? undefined : new Promise(() => {}));
  return async (work) => {
    await silence();
    try {
      return await work();
    } finally {
      await silence();
    }
  };
}

/** An event of the system's, whose listeners end with the app. */
export function systemEvent() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    addListener(listener) {
      const remove = () => void listeners.delete(listener);
      listeners.add(listener);
      onKill(remove);
      return { remove };
    },
  };
}

export function killApp() {
  current.alive = false;
  current.cleanups.forEach((cleanup) => cleanup());
  current = { cleanups: [], alive: true };
}

const kept = new Set();
const outlivesApp = (file) => /^(node_modules|test)\b/.test(path.relative(process.cwd(), file));

/** Makes the next `require` evaluate the app's own modules anew, while libraries stay loaded. */
export function forgetAppModules() {
  for (const file of Object.keys(require.cache)) {
    if (kept.has(file) || !outlivesApp(file)) continue;
    const loaded = require(file);
    jest.doMock(file, () => loaded);
    kept.add(file);
  }
  jest.resetModules();
}
