import type { ConnectRequest, ReadLaterRefusal } from '@/protocol/readLater';

export type ReadLaterFailure =
  { kind: ReadLaterRefusal } | { kind: 'serviceFormInvalid'; fields: (keyof ConnectRequest)[] };
