export type TransferFailure =
  | { kind: 'notZip' | 'zipCutOff' | 'zipLocked' | 'zipUnsupported' | 'zipTooLarge' }
  | { kind: 'notExport' | 'notXArchive' | 'isExport' | 'isXArchive' | 'severalInZip' }
  | { kind: 'notPostLink' | 'severalLinks' | 'nothingToExport' | 'transferRunning' }
  | { kind: 'partMissing' | 'partDamaged' | 'partTooLarge'; name: string }
  | { kind: 'partInvalid'; name: string; field: string }
  | { kind: 'newerExport'; version: number };
