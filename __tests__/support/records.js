const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const HABIT_FIELDS = {
  name: 'Morning prayer',
  discipline: 'prayer',
  lifeArea: 'Time with God',
  schedule: 'daily',
  days: EVERY_DAY,
  targetPerDay: 1,
  archived: false,
  createdAt: 1,
  startDate: '2027-01-01',
  scheduleHistory: {'2027-01-01': EVERY_DAY},
  targetHistory: {'2027-01-01': 1},
};
