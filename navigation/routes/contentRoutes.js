export const CONTENT_ROUTES = [
  {
    name: 'Devotional',
    path: 'devotional',
    getComponent: () =>
      require('../../pages/devotionals/DevotionalPage').DevotionalPage,
  },
  {
    name: 'Devotionals',
    path: 'devotionals',
    getComponent: () =>
      require('../../pages/devotionals/DevotionalsPage').DevotionalsPage,
  },
  {
    name: 'Challenges',
    path: 'challenges',
    getComponent: () =>
      require('../../pages/challenges/list/ChallengesPage').ChallengesPage,
  },
  {
    name: 'Challenge',
    path: 'challenges/:challengeId',
    getComponent: () =>
      require('../../pages/challenges/detail/ChallengePage').ChallengePage,
  },
  {
    name: 'ChallengeFinish',
    path: 'challenges/:challengeId/finish',
    getComponent: () =>
      require('../../pages/challenges/ChallengeFinishPage').ChallengeFinishPage,
  },
  {
    name: 'Library',
    path: 'library',
    getComponent: () => require('../../pages/library/LibraryPage').LibraryPage,
  },
  {
    name: 'LibraryItem',
    path: 'library/:itemId',
    getComponent: () =>
      require('../../pages/library/item/LibraryItemPage').LibraryItemPage,
  },
];
