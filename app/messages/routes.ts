import type { Routes } from '../navigation/types';

export type MessagesParams = {
  Messages: undefined;
  Conversation: { id: string };
  NewConversation: { handle?: string } | undefined;
};

export const messagesRoutes: Routes<MessagesParams> = {
  Messages: { path: 'messages', load: () => import('./MessagesScreen') },
  NewConversation: { path: 'messages/new', load: () => import('./NewConversationScreen') },
  Conversation: { path: 'messages/:id', load: () => import('./ConversationScreen') },
};
