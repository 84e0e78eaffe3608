export const FEED_ROUTES = [
  {
    name: 'Resources',
    path: 'groups/:groupId/resources',
    getComponent: () =>
      require('../../pages/feed/list/ResourcesPage').ResourcesPage,
  },
  {
    name: 'PostEditor',
    path: 'groups/:groupId/write',
    getComponent: () =>
      require('../../pages/feed/editor/PostEditorPage').PostEditorPage,
  },
  {
    name: 'Post',
    path: 'groups/:groupId/posts/:postId',
    getComponent: () => require('../../pages/feed/post/PostPage').PostPage,
  },
  {
    name: 'PostReactions',
    path: 'groups/:groupId/posts/:postId/reactions',
    getComponent: () =>
      require('../../pages/feed/reactions/PostReactionsPage').PostReactionsPage,
  },
  {
    name: 'GroupReminders',
    path: 'groups/:groupId/reminders',
    getComponent: () =>
      require('../../pages/feed/reminders/GroupRemindersPage')
        .GroupRemindersPage,
  },
];
