export type TransferFailure =
  | { kind: 'notZip' | 'zipCutOff' | 'zipLocked' | 'zipUnsupported' | 'zipTooLarge' }
  | { kind: 'notExport' | 'notXArchive' | 'isExport' | 'isXArchive' | 'severalInZip' }
  | { kind: 'notPostLink' | 'severalLinks' | 'nothingToExport' | 'transferRunning' }
  | { kind: 'partMissing' | 'partDamaged'; name: string }
  | { kind: 'partTooLarge'; name: string; megabytes: number }
  | { kind: 'partInvalid'; name: string; field: string }
  | { kind: 'newerExport'; version: number };
