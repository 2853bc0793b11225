import type { Secrets } from './secrets';

/** A browser has no secure store, and so is given no token to keep in it. */
export const secrets: Secrets = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
