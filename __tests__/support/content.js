export const TODAY = '2027-01-22';

export const CHALLENGE = {
  id: 'test-service',
  title: 'Three days of service',
  discipline: 'serving',
  summary: 'Small acts that nobody sees.',
  durationDays: 3,
  tasks: ['Write a note', 'Share a meal', 'Visit a neighbor'],
};
