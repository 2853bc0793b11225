/** A file that the user chose. It stays on disk and is read a piece at a time. */
export interface IncomingFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** A file on its way out of the app. It is written to disk a piece at a time. */
export interface OutgoingFile {
  write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  finish(): Promise<void>;
  abandon(): Promise<void>;
}

/** Where the latest export waits for the user to take it. */
export interface ExportFolder {
  create(name: string): Promise<OutgoingFile>;
  clear(): Promise<void>;
}
