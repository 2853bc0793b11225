import type { ConnectRequest, ReadLaterKind } from '@/protocol/readLater';

interface Recipe {
  scheme: string;
  /** Paths below the service's address. Without `verify`, the add-URL endpoint is probed. */
  verify?: string;
  add: string;
  field: string;
  extra?: object;
}

const RECIPES: Record<ReadLaterKind, (credential: ConnectRequest) => Recipe> = {
  readeck: () => ({
    scheme: 'Bearer',
    verify: '/api/profile',
    add: '/api/bookmarks',
    field: 'url',
  }),
  karakeep: () => ({
    scheme: 'Bearer',
    verify: '/api/v1/users/me',
    add: '/api/v1/bookmarks',
    field: 'url',
    extra: { type: 'link' },
  }),
  linkding: () => ({
    scheme: 'Token',
    verify: '/api/user/profile/',
    add: '/api/bookmarks/',
    field: 'url',
    extra: { unread: true },
  }),
  other: ({ scheme, field }) => ({ scheme, add: '', field }),
};

export const recipeOf = (credential: ConnectRequest) => RECIPES[credential.kind](credential);
