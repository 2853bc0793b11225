import * as z from 'zod/mini';

export const MOST_READ_LATER_ACCOUNTS = 20;

const kind = z.enum(['readeck', 'karakeep', 'linkding', 'other']);
export type ReadLaterKind = z.infer<typeof kind>;

const tidied = (tidy: (text: string) => string, shape: RegExp) =>
  z.string().check(z.trim(), z.maxLength(4000), z.overwrite(tidy), z.regex(shape));

/** Takes each value as people paste it, for the form and the backend alike. */
export const connectRequest = z.object({
  kind,
  /** The service's own address, or the whole add-URL endpoint for `other`. */
  address: tidied(
    (text) => (text.includes('://') ? text : `https://${text}`),
    /^https?:\/\/[^\s/?#@]+([/?#]\S*)?$/i,
  ).check(z.url()),
  token: tidied((text) => text.replace(/^(bearer|token)\s+/i, ''), /^[!-~]+$/),
  /** For `other`: the word before the token, and the JSON field that takes the link. */
  scheme: z.prefault(
    tidied((text) => text || 'Bearer', /^[\w-]+$/),
    '',
  ),
  field: z.prefault(
    tidied((text) => text || 'url', /^[\w-]+$/),
    '',
  ),
});
export type ConnectRequest = z.infer<typeof connectRequest>;

export const accountsReply = z.object({
  accounts: z.array(
    z.object({
      /** Stands for the credential, which never leaves the backend. */
      handle: z.string(),
      kind,
      host: z.string(),
      connectedAt: z.number(),
    }),
  ),
});
export type ReadLaterAccount = z.infer<typeof accountsReply>['accounts'][number];

export const saveRequest = z.object({
  url: z.string().check(z.maxLength(8000), z.regex(/^https?:\/\//i)),
});

export const readLaterRefusal = z.object({
  error: z.enum([
    'serviceTokenRefused',
    'serviceNotFound',
    'serviceRedirected',
    'servicePrivate',
    'serviceBusy',
    'serviceUnreachable',
    'serviceRemoved',
    'tooManyServices',
    'linkRefused',
  ]),
});
export type ReadLaterRefusal = z.infer<typeof readLaterRefusal>['error'];
