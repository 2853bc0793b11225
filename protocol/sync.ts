import * as z from 'zod/mini';

const MB = 1024 * 1024;

export const SYNC_LIMITS = {
  /** UTF-16 units in one record's body. */
  recordLength: 256 * 1024,
  imagesPerRecord: 64,
  recordsPerPush: 500,
  pushBytes: 8 * MB,
  imageBytes: 10 * MB,
} as const;

export const IMAGE_TYPE = 'application/octet-stream';

const whole = z.int().check(z.nonnegative());

/** Names a device, a batch or an image. It is safe as a file name on any file system. */
export const tokenSchema = z.string().check(z.regex(/^[a-z0-9_-]{1,64}$/));

// PostgreSQL cannot store a NUL in text.
const text = (most: number) => z.string().check(z.regex(new RegExp(`^[^\\0]{1,${most}}$`, 'u')));

/** All that the server knows of a record. It never reads `body` or interprets `id`. */
export const envelopeSchema = z.object({
  id: text(200),
  updatedAt: whole,
  device: text(64),
  deleted: z.boolean(),
  mediaKeys: z.array(tokenSchema).check(z.maxLength(SYNC_LIMITS.imagesPerRecord)),
  body: z.nullable(z.string()),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export const isOversized = ({ body }: Envelope) => (body?.length ?? 0) > SYNC_LIMITS.recordLength;

type Stamp = Pick<Envelope, 'updatedAt' | 'device'>;

/** Last writer wins, and the device id breaks a tie. The server and devices must agree on this. */
export const isNewer = (a: Stamp, b: Stamp) =>
  a.updatedAt === b.updatedAt ? a.device > b.device : a.updatedAt > b.updatedAt;

const refusalSchema = z.object({
  id: z.string(),
  reason: z.enum(['invalid', 'tooLarge', 'accountFull']),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** Says that a batch is durable, but for its refused records. */
const receiptSchema = z.object({
  batch: tokenSchema,
  /** The sequence number of the batch's first record. The others follow in order. */
  firstSeq: whole,
  refused: z.array(refusalSchema),
  /** Keys that the batch named and the server has no bytes for. */
  missingImages: z.array(tokenSchema),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const pullQuerySchema = z.object({
  since: z.optional(z.string()),
  device: z.optional(tokenSchema),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

const numberedSchema = z.extend(envelopeSchema, { seq: whole });
export type NumberedEnvelope = z.infer<typeof numberedSchema>;

export const pageSchema = z.object({
  records: z.array(numberedSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** How far through the account's history the cursor is, from 0 to 1. */
  progress: z.number(),
  purgedThrough: whole,
  /** Keys that these records name and the server has no bytes for. */
  missingImages: z.array(tokenSchema),
  /** The last batch accepted from the asking device. */
  receipt: z.nullable(receiptSchema),
  /**
   * Set when `since` could not be continued, which makes this the first page of a full pull.
   * After a restore, `lostAfter` is the last sequence number that survived.
   */
  reset: z.nullable(z.object({ lostAfter: z.nullable(whole) })),
});
export type Page = z.infer<typeof pageSchema>;

export const pushSchema = z.object({
  device: tokenSchema,
  batch: tokenSchema,
  since: z.optional(z.string()),
  // Each is checked as an envelope later, so that a bad one is refused by itself.
  records: z
    .array(z.looseObject({ id: z.string().check(z.maxLength(1000)) }))
    .check(z.maxLength(SYNC_LIMITS.recordsPerPush)),
});
export type Push = z.infer<typeof pushSchema>;

export const pushReplySchema = z.object({ receipt: receiptSchema, cursor: z.string() });
export type PushReply = z.infer<typeof pushReplySchema>;
