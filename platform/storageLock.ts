export interface StorageLock {
  /** Resolves once this is the only running copy of the app. `onWait` runs if there is another. */
  claim(onWait: () => void): Promise<void>;
  /** Given why a launch failed, starts the app afresh if that is the cure, and else resolves. */
  restartAfter(error: unknown): Promise<void>;
  /** Asks every other copy to step aside. */
  takeOver(): void;
  /** Asks that the app's files are not evicted when space runs short. */
  keepFiles(): void;
}

/** A phone runs one copy, which the UI and the background task share, and evicts no documents. */
export const storageLock: StorageLock = {
  claim: async () => {},
  restartAfter: async () => {},
  takeOver() {},
  keepFiles() {},
};
