/** Lets work run on whose failure is shown elsewhere, or is mended by the next try. */
export const quietly = (work: Promise<unknown>): void => void work.catch(() => {});
