export const REMINDER_ROUTES = [
  {
    name: 'Reminders',
    path: 'reminders',
    getComponent: () =>
      require('../../pages/reminders/list/RemindersPage').RemindersPage,
  },
];
