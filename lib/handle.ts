const PROFILE_LINK = /^(?:https?:\/\/)?(?:\w+\.)?(?:x|twitter)\.com\/([^/?#]+).*$/i;

/** A handle without its `@`, from however it was typed or pasted. Null if it cannot be one. */
export function parseHandle(typed: string): string | null {
  const visible = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const name = visible.trim().replace(PROFILE_LINK, '$1');
  return /^@?\s*(\w{1,15})$/.exec(name)?.[1] ?? null;
}
