import { DAY } from '@/lib/time';
import { idOf } from './state';
import type { User, UserRef, World } from './types';

export type NewUser = Pick<User, 'handle'> & Partial<User>;

export function createUser(world: World, input: NewUser): User {
  if (findByHandle(world, input.handle)) throw new Error(`@${input.handle} already exists`);
  const user: User = {
    id: String(1_400_000_000_000_000_001n + BigInt(world.users.size)),
    name: input.handle,
    bio: '',
    joinedAt: world.now() - 1500 * DAY,
    followers: 0,
    verified: false,
    protected: false,
    suspended: false,
    access: 'full',
    inbox: 'open',
    geotagging: 'on',
    following: new Set(),
    likes: new Set(),
    bookmarks: new Set(),
    ...input,
  };
  world.users.set(user.id, user);
  return user;
}

export const findByHandle = (world: World, handle: string) =>
  [...world.users.values()].find((user) => user.handle.toLowerCase() === handle.toLowerCase());

export const findUser = (world: World, ref: UserRef) =>
  world.users.get(idOf(ref)) ?? findByHandle(world, idOf(ref));

export function getUser(world: World, ref: UserRef): User {
  const user = findUser(world, ref);
  if (!user) throw new Error(`The stand-in network has no user ${idOf(ref)}`);
  return user;
}

export const mayRead = (viewer: User, author: User) =>
  !author.suspended && (!author.protected || viewer === author || viewer.following.has(author.id));
