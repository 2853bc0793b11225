export type KeyActions = Record<string, () => void>;

/** Single-key shortcuts. Phones have none. */
export function useKeys(_actions: KeyActions, _enabled: boolean): void {}
