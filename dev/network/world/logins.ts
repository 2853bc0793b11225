import type { User, World } from './types';
import { createUser, getUser, type NewUser } from './users';

/** The accounts that the sign-in page offers. */
export const LOGINS = {
  full: {
    label: 'Full access',
    hint: 'Start here: everything works',
    handle: 'wren',
    name: 'Wren Halloway',
    access: 'full',
  },
  selfServe: {
    label: 'Self-serve plan',
    hint: 'Likes and most replies are refused',
    handle: 'sam',
    name: 'Sam Okafor',
    access: 'selfServe',
  },
  noMessages: {
    label: 'No message access',
    hint: 'The inbox stays private',
    handle: 'noor',
    name: 'Noor Lindqvist',
    access: 'noMessages',
  },
  fivePosts: {
    label: 'Five posts',
    hint: 'Too new for the charts',
    handle: 'finn',
    name: 'Finn Adeyemi',
    access: 'full',
  },
} as const;

export function createLogins(world: World) {
  for (const { handle, name, access } of Object.values(LOGINS)) {
    createUser(world, { handle, name, access });
  }
}

export const getLogins = (world: World): Record<keyof typeof LOGINS, User> => ({
  full: getUser(world, LOGINS.full.handle),
  selfServe: getUser(world, LOGINS.selfServe.handle),
  noMessages: getUser(world, LOGINS.noMessages.handle),
  fivePosts: getUser(world, LOGINS.fivePosts.handle),
});

/** Adds an account that every test login follows, unless `followed` is false. */
export function addUser(world: World, input: NewUser & { followed?: boolean }): User {
  const { followed = true, ...profile } = input;
  const user = createUser(world, profile);
  if (followed) for (const login of Object.values(getLogins(world))) login.following.add(user.id);
  return user;
}
