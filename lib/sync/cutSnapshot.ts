const KEY = '"postSnapshot":';
const CLOSING = '}}'.length;

/**
 * Parses a body that ends in a snapshot, and keeps the snapshot's text. It is most of the body and is
 * stored as JSON too, so this spares writing it out again. Null for any other body.
 */
export function cutSnapshot(body: string): { parsed: unknown; text: string } | null {
  const at = body.indexOf(KEY);
  if (at < 0) return null;
  const text = body.slice(at + KEY.length, -CLOSING);
  const around = `${body.slice(0, at)}${KEY}0${body.slice(-CLOSING)}`;
  try {
    // Both parts parse only if the cuts are at the two ends of one value.
    const parsed = JSON.parse(around) as { fields: Record<string, unknown> };
    if (parsed.fields.postSnapshot !== 0) return null;
    parsed.fields.postSnapshot = JSON.parse(text);
    return { parsed, text };
  } catch {
    return null;
  }
}
