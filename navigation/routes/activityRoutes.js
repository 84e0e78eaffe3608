export const ACTIVITY_ROUTES = [
  {
    name: 'Activity',
    path: 'activity',
    getComponent: () =>
      require('../../pages/activity/feed/ActivityPage').ActivityPage,
  },
  {
    name: 'ActivityEditor',
    path: 'activity/new',
    getComponent: () =>
      require('../../pages/activity/editor/ActivityEditorPage')
        .ActivityEditorPage,
  },
  {
    name: 'SharedHabit',
    path: 'activity/:ownerId/:activityId',
    getComponent: () =>
      require('../../pages/activity/habit/SharedHabitPage').SharedHabitPage,
  },
  {
    name: 'HabitSharing',
    path: 'habits/:habitId/sharing',
    getComponent: () =>
      require('../../pages/activity/habit/HabitSharingPage').HabitSharingPage,
  },
];
