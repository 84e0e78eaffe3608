export const ASSISTANT_ROUTES = [
  {
    name: 'Assistant',
    path: 'assistant',
    getComponent: () =>
      require('../../pages/assistant/AssistantPage').AssistantPage,
  },
];
