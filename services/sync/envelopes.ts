import * as z from 'zod/mini';
import type { LocalRecord, PulledRecord } from '@/db/sync/tables';
import { entryIdOf } from '@/lib/records';
import { compiled } from '@/lib/sync/compiled';
import { cutSnapshot } from '@/lib/sync/cutSnapshot';
import type { Envelope, NumberedEnvelope } from '@/protocol/sync';
import { BODIES } from './bodies';

// The one place where rows become envelopes and back, and so the place for encryption.

const BODY_VERSION = 1;

const bodyOfKind = <K extends keyof typeof BODIES>(kind: K) =>
  z.object({ version: z.literal(BODY_VERSION), kind: z.literal(kind), fields: BODIES[kind] });

const bodySchema = compiled(
  z.discriminatedUnion('kind', [
    bodyOfKind('collection'),
    bodyOfKind('entry'),
    bodyOfKind('annotation'),
    bodyOfKind('item'),
    bodyOfKind('place'),
  ]),
);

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

/** The fields that a newer release added. */
function extraOf(fields: Record<string, unknown>, known: object) {
  const names = Object.keys(fields).filter((name) => !(name in known));
  return names.length > 0 ? Object.fromEntries(names.map((name) => [name, fields[name]])) : null;
}

/** Null for a body that this release cannot read. */
function readBody(id: string, text: string) {
  try {
    const snapshot = cutSnapshot(text);
    const body: unknown = snapshot?.parsed ?? JSON.parse(text);
    // The fields are used as they came: a parsed copy would lack what a snapshot has gained.
    if (!z.validate(bodySchema(), body)) return null;
    const { kind, fields } = body;
    const extra = extraOf(fields, BODIES[kind].shape);
    if (kind !== 'entry') return { kind, fields, extra };

    // An entry under another post's id would break a constraint, and with it every later pull.
    if (id !== entryIdOf(fields.postId)) return null;
    const postSnapshot = snapshot?.text ?? JSON.stringify(fields.postSnapshot);
    return { kind, fields: Object.assign(fields, { postSnapshot, heldUntil: null }), extra };
  } catch {
    return null;
  }
}

export function fromEnvelope(envelope: NumberedEnvelope): PulledRecord {
  const { id, updatedAt, device, deleted, seq, mediaKeys, body } = envelope;
  const read = body === null ? null : readBody(id, body);
  const clean = { id, updatedAt, device, deleted, seq, unsent: false, extra: read?.extra ?? null };
  if (body === null)
    return { kind: 'annotation', row: { ...DELETED_NOTE, ...clean, deleted: true } };
  if (!read) return { kind: 'foreign', row: { ...clean, mediaKeys, body } };
  return { kind: read.kind, row: Object.assign(read.fields, clean) } as PulledRecord;
}
