/** This device has used the inbox's allowance of calls. */
export type MessagesFailure = { kind: 'inboxResting'; until: number };
