import type { CallOptions } from '../network/request';

export interface RunOptions extends CallOptions {
  /** Nobody is looking, so what is gathered is counted towards a notification. */
  unattended?: boolean;
}
