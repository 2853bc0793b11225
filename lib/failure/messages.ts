export type MessagesFailure =
  | { kind: 'invalidHandle' }
  /** This device has used the inbox's allowance of calls. */
  | { kind: 'inboxResting'; until: number };
