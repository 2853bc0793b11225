import { resolve } from 'node:path';
import * as z from 'zod';
import { loadSecret } from './secret';

export interface Settings {
  port: number;
  host: string;
  /** Null means the loopback address that the server listens on. */
  publicUrl: string | null;
  dataDir: string;
  /** A `postgres://` address, the path of a SQLite file, or `:memory:`. */
  database: string;
  secret: string;
  /** `*`, user ids, and lower-case handles with their `@`. */
  allowedUsers: string[];
  network: {
    clientId: string;
    clientSecret: string | null;
    apiUrl: string;
    webUrl: string;
    mediaUrl: string;
  };
  dailyBudget: number | null;
  /** Private addresses and ranges that read-later services may be on. */
  readLaterAllowed: string[];
  trustedProxies: string[];
  logLevel: string;
  /** The built web app, when there is one to serve. */
  webRoot: string | null;
  /** URL schemes that a sign-in may return to, besides the app's own. */
  extraReturnSchemes: string[];
  /** How long another server has to answer. */
  upstreamTimeoutMs: number;
  requestsPerMinute: { perSession: number; perAddress: number };
}

const required = (hint: string) => z.string({ error: `is required: ${hint}` });
const split = (text: string) => text.split(/[\s,;]+/).filter(Boolean);

const origin = z
  .url({ protocol: /^https?$/, error: 'must start with http:// or https://', abort: true })
  .refine((text) => new URL(text).href === `${new URL(text).origin}/`, 'must have no path or query')
  .transform((text) => new URL(text).origin);

const addresses = z
  .string()
  .transform(split)
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges'),
    ),
  )
  .default([]);

const allowedUser = z
  .string()
  .regex(/^(\*|\d{1,19}|@?\w{1,15})$/, {
    error: ({ input }) => `holds "${String(input)}", which is not a user id, a handle or *`,
  })
  .transform((user) => (/^(\*|\d+|@.*)$/.test(user) ? user : `@${user}`).toLowerCase());

const PORT_RULE = 'must be a number from 0 to 65535';
const BUDGET_RULE = 'must be an amount in dollars, such as 3 or 0.50, or "unlimited"';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const variables = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(8787),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SERVER_SECRET: z.string().min(16, 'must be at least 16 characters long').optional(),
  ALLOWED_USERS: required('the user ids or handles that may sign in, or *')
    .transform(split)
    .pipe(z.array(allowedUser).min(1, 'must name at least one user')),
  X_CLIENT_ID: required("your X app's OAuth 2.0 client id"),
  X_CLIENT_SECRET: z.string().optional(),
  X_API_URL: origin.default('https://api.x.com'),
  X_WEB_URL: origin.default('https://x.com'),
  X_MEDIA_URL: origin.default('https://pbs.twimg.com'),
  DAILY_BUDGET: z
    .string()
    .regex(/^(unlimited|\$?\d*\.?\d+)$/i, BUDGET_RULE)
    .transform((text) => (/\d/.test(text) ? Number(text.replace('$', '')) : null))
    .default(3),
  READ_LATER_ALLOWED_ADDRESSES: addresses,
  TRUSTED_PROXIES: addresses,
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
});

/** Throws an error that names every missing or wrong variable. A blank one counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data: env, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'),
    );
  }

  const dataDir = resolve(env.DATA_DIR);
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL ?? null,
    dataDir,
    database: env.DATABASE_URL ?? resolve(dataDir, 'tuckbird.db'),
    secret: loadSecret(dataDir, env.SERVER_SECRET),
    allowedUsers: env.ALLOWED_USERS,
    network: {
      clientId: env.X_CLIENT_ID,
      clientSecret: env.X_CLIENT_SECRET ?? null,
      apiUrl: env.X_API_URL,
      webUrl: env.X_WEB_URL,
      mediaUrl: env.X_MEDIA_URL,
    },
    dailyBudget: env.DAILY_BUDGET,
    readLaterAllowed: env.READ_LATER_ALLOWED_ADDRESSES,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
    webRoot: null,
    extraReturnSchemes: [],
    upstreamTimeoutMs: 15_000,
    requestsPerMinute: { perSession: 12_000, perAddress: 600 },
  };
}
