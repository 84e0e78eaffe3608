export const CHAT_ROUTES = [
  {
    name: 'Conversations',
    path: 'messages',
    getComponent: () =>
      require('../../pages/chat/list/ConversationsPage').ConversationsPage,
  },
  {
    name: 'NewMessage',
    path: 'messages/new',
    getComponent: () =>
      require('../../pages/chat/list/NewMessagePage').NewMessagePage,
  },
  {
    name: 'Chat',
    path: 'messages/:conversationId',
    getComponent: () => require('../../pages/chat/thread/ChatPage').ChatPage,
  },
];
