export interface StorageLock {
  /** Resolves once this is the only running copy of the app. `onWait` runs if there is another. */
  claim(onWait: () => void): Promise<void>;
  /** Asks every other copy to step aside. */
  takeOver(): void;
  /** Asks that the app's files are not evicted when space runs short. */
  keepFiles(): void;
}

/** A phone runs one copy, which the UI and the background task share, and evicts no documents. */
export const storageLock: StorageLock = { claim: async () => {}, takeOver() {}, keepFiles() {} };
