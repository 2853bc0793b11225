/** For work that nobody waits on: its failure is harmless, or is shown elsewhere. */
export const quietly = (work: Promise<unknown>): void => void work.catch(() => {});
