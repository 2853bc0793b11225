export interface Photo {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface PhotoRequest {
  source: 'library' | 'camera';
  /**
   * The diary keeps the original where it can. What goes to the `network` is always a fresh JPEG
   * of at most 2048 px, which carries none of the original's place, time or camera.
   */
  use: 'diary' | 'network';
  most: number;
}
