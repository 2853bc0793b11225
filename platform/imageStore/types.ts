/** One account's image folder. Images are named by key alone, so the folder is free to move. */
export interface ImageStore {
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Uint8Array | null>;
  /** An address that an image view can show, or null when the bytes are not here. */
  uri(key: string): Promise<string | null>;
  remove(key: string): Promise<void>;
  removeAll(): Promise<void>;
}
