const SIGNATURES = { png: /^.PNG/s, gif: /^GIF8/, webp: /^RIFF.{4}WEBP/s };

export function extensionOf(bytes: Uint8Array): string {
  const opening = String.fromCharCode(...bytes.subarray(0, 12));
  return Object.entries(SIGNATURES).find(([, pattern]) => pattern.test(opening))?.[0] ?? 'jpg';
}

/** Tells apart copies that were made of one address at different times. It is FNV-1a. */
export function fingerprintOf(bytes: Uint8Array): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < bytes.length; at++) hash = Math.imul(hash ^ (bytes[at] ?? 0), 0x1000193);
  return `${bytes.length}:${hash}`;
}
