/** The lock is for phones and tablets. */
export const LockRow = () => null;
