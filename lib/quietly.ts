/** For work whose failure is harmless, or is shown elsewhere. It need not be awaited. */
export async function quietly(work: Promise<unknown>): Promise<void> {
  await work.catch(() => {});
}
