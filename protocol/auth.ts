import * as z from 'zod/mini';

const token = z.string().check(z.minLength(1), z.maxLength(2000));

export const configReply = z.object({
  clientId: z.string(),
  redirectUri: z.string(),
  scopes: z.array(z.string()),
  apiUrl: z.string(),
  webUrl: z.string(),
  mediaUrl: z.string(),
  /** Dollars a day for automatic work. Null is unlimited. */
  dailyBudget: z.nullable(z.number()),
});
export type Config = z.infer<typeof configReply>;

export const signInRequest = z.object({
  code: token,
  verifier: token,
  /** A browser gets its refresh token as a cookie, and never the network's token. */
  client: z.enum(['phone', 'web']),
});
export type SignInRequest = z.infer<typeof signInRequest>;
export type Client = SignInRequest['client'];

export const signOutRequest = z.object({ refreshToken: z.optional(token) });

export const refreshRequest = z.extend(signOutRequest, {
  /** The generation of the access token that the network refused, if that is why the device asks. */
  rejected: z.optional(z.int()),
});
export type RefreshRequest = z.infer<typeof refreshRequest>;

/** The reply to a sign-in or a refresh. */
export const sessionReply = z.object({
  sessionToken: z.string(),
  refreshToken: z.optional(z.string()),
  accessToken: z.optional(z.string()),
  /** Counts the account's access tokens, so a device can name one without holding it. */
  generation: z.int(),
  /** Whether the network issued the access token during this very call. */
  renewed: z.boolean(),
  scopes: z.array(z.string()),
  user: z.object({
    id: z.string().check(z.regex(/^\d+$/)),
    handle: z.string(),
    name: z.string(),
    avatarUrl: z.nullable(z.string()),
  }),
  config: configReply,
});
export type SessionReply = z.infer<typeof sessionReply>;
export type User = SessionReply['user'];

/** The OAuth `state` carries the address that the callback forwards to, after a random nonce. */
export const packState = (nonce: string, returnTo: string) => `${nonce}~${returnTo}`;
export const returnAddressOf = (state: string) => state.slice(state.indexOf('~') + 1);
