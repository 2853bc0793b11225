export type MessagesFailure = never;
