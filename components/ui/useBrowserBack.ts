/** A phone gives its back button to the open modal by itself. */
export function useBrowserBack(_close: () => void): void {}
