/** Keys also arrive in synced and restored records, and must never choose where a file goes. */
export const fileNameOf = (key: string) =>
  key.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`) || '_';
