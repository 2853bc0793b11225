import type { Routes } from '../navigation/types';

export type MessagesParams = {
  Messages: undefined;
  Conversation: { id: string };
  NewConversation: { handle?: string } | undefined;
};

export const messagesRoutes: Routes<MessagesParams> = {};
