export const PRAYER_ROUTES = [
  {
    name: 'PrayerEditor',
    path: 'prayer/edit',
    privateParams: ['title', 'details', 'addedDetails'],
    getComponent: () =>
      require('../../pages/prayer/editor/PrayerEditorPage').PrayerEditorPage,
  },
  {
    name: 'PrayerArchive',
    path: 'prayer/archive',
    getComponent: () =>
      require('../../pages/prayer/archive/PrayerArchivePage').PrayerArchivePage,
  },
  {
    name: 'GuidedPrayer',
    path: 'prayer/guided',
    getComponent: () =>
      require('../../pages/prayer/guided/GuidedPrayerPage').GuidedPrayerPage,
  },
  {
    name: 'PrayerDetail',
    path: 'prayer/:requestId',
    getComponent: () =>
      require('../../pages/prayer/detail/PrayerDetailPage').PrayerDetailPage,
  },
  {
    name: 'PrayerUpdateEditor',
    path: 'prayer/:requestId/update',
    getComponent: () =>
      require('../../pages/prayer/editor/PrayerUpdateEditorPage')
        .PrayerUpdateEditorPage,
  },
  {
    name: 'PrayerAnswerEditor',
    path: 'prayer/:requestId/answer',
    getComponent: () =>
      require('../../pages/prayer/editor/PrayerAnswerEditorPage')
        .PrayerAnswerEditorPage,
  },
  {
    name: 'SharedPrayer',
    path: 'shared-prayer/:ownerId/:requestId',
    getComponent: () =>
      require('../../pages/prayer/shared/SharedPrayerPage').SharedPrayerPage,
  },
  {
    name: 'GroupPrayers',
    path: 'groups/:groupId/prayers',
    getComponent: () =>
      require('../../pages/prayer/shared/GroupPrayersPage').GroupPrayersPage,
  },
];
