import * as z from 'zod/mini';
import type { LocalRecord } from '@/db/sync/tables';
import { entryIdOf } from '@/lib/records';
import type { Envelope, NumberedEnvelope } from '@/protocol/sync';
import { BODIES } from './bodies';

// The one place where rows become envelopes and back, and so the place for encryption.

const BODY_VERSION = 1;

const bodySchema = z.object({
  version: z.literal(BODY_VERSION),
  kind: z.keyof(z.object(BODIES)),
  // Checked once, against the kind's own schema.
  fields: z.custom<Record<string, unknown>>(),
});

/** A deleted note leaves nothing behind. No other tombstone lacks a body. */
const DELETED_NOTE = {
  diaryEntryId: '',
  kind: 'text',
  imageSyncKey: null,
  createdAt: 0,
  body: null,
} as const;

function mediaKeysOf({ kind, row }: LocalRecord): string[] {
  if (kind === 'entry') return row.pictures.map((picture) => picture.key);
  if (kind === 'annotation' && row.imageSyncKey && !row.deleted) return [row.imageSyncKey];
  return kind === 'foreign' ? row.mediaKeys : [];
}

function bodyOf({ kind, row }: LocalRecord): string | null {
  if (kind === 'foreign') return row.body;
  if (kind === 'annotation' && row.deleted) return null;
  const known = Object.entries(row).filter(([name]) => name in BODIES[kind].shape);
  const fields = { ...row.extra, ...Object.fromEntries(known) };
  return JSON.stringify({ version: BODY_VERSION, kind, fields });
}

export function toEnvelope(record: LocalRecord): Envelope {
  const { id, updatedAt, device, deleted } = record.row;
  return { id, updatedAt, device, deleted, mediaKeys: mediaKeysOf(record), body: bodyOf(record) };
}

/** Null for a body that this release cannot read. */
function readBody(body: string) {
  try {
    const { kind, fields } = bodySchema.parse(JSON.parse(body));
    // The fields are used as they came: the parsed copy would lack what a snapshot has gained.
    const known = BODIES[kind].parse(fields);
    const unknown = Object.keys(fields).filter((name) => !(name in known));
    const extra =
      unknown.length > 0 ? Object.fromEntries(unknown.map((name) => [name, fields[name]])) : null;
    return { kind, fields, extra };
  } catch {
    return null;
  }
}

export function fromEnvelope(envelope: NumberedEnvelope): LocalRecord {
  const { id, updatedAt, device, deleted, seq, mediaKeys, body } = envelope;
  const read = body === null ? null : readBody(body);
  const clean = { id, updatedAt, device, deleted, seq, unsent: false, extra: read?.extra ?? null };
  if (body === null)
    return { kind: 'annotation', row: { ...DELETED_NOTE, ...clean, deleted: true } };

  // An entry under another post's id would break a constraint, and with it every later pull.
  if (!read || (read.kind === 'entry' && id !== entryIdOf(String(read.fields.postId))))
    return { kind: 'foreign', row: { ...clean, mediaKeys, body } };

  return {
    kind: read.kind,
    row: Object.assign(read.fields, clean, { heldUntil: null }),
  } as LocalRecord;
}
