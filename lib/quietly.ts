/** For work whose failure is harmless, or is shown elsewhere. Resolves once it has ended. */
export async function ignoreFailure(work: Promise<unknown>): Promise<void> {
  await work.catch(() => {});
}

/** The same, for work that nobody waits on. */
export const quietly = (work: Promise<unknown>): void => void ignoreFailure(work);
