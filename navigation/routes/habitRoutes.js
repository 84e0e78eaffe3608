export const HABIT_ROUTES = [
  {
    name: 'Habits',
    path: 'habits',
    getComponent: () =>
      require('../../pages/habits/list/HabitsPage').HabitsPage,
  },
  {
    name: 'HabitEditor',
    path: 'habits/edit',
    getComponent: () =>
      require('../../pages/habits/editor/HabitEditorPage').HabitEditorPage,
  },
  {
    name: 'HabitDetail',
    path: 'habits/:habitId',
    getComponent: () =>
      require('../../pages/habits/detail/HabitDetailPage').HabitDetailPage,
  },
];
