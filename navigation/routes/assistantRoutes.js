export const ASSISTANT_ROUTES = [
  {
    name: 'Assistant',
    path: 'assistant',
    privateParams: ['prayerText'],
    getComponent: () =>
      require('../../pages/assistant/AssistantPage').AssistantPage,
  },
];
