import {useUnreadInboxCount} from '../data/inbox';

/** Each tab is a stack of the `routes` that keep the tab bar visible. `useUnreadCount` feeds its badge. */
export const TABS = [
  {
    name: 'TodayTab',
    labelKey: 'navigation.tabs.today',
    icon: 'weather-sunset-up',
    routes: [
      {
        name: 'Today',
        path: '',
        getComponent: () => require('../pages/today/TodayPage').TodayPage,
      },
    ],
  },
  {
    name: 'PrayTab',
    labelKey: 'prayer.title',
    icon: 'hands-pray',
    routes: [
      {
        name: 'Pray',
        path: 'pray',
        getComponent: () => require('../pages/prayer/list/PrayPage').PrayPage,
      },
    ],
  },
  {
    name: 'JournalTab',
    labelKey: 'journal.title',
    icon: 'notebook-outline',
    routes: [
      {
        name: 'Journal',
        path: 'journal',
        getComponent: () =>
          require('../pages/journal/timeline/JournalPage').JournalPage,
      },
    ],
  },
  {
    name: 'GroupsTab',
    labelKey: 'groups.title',
    icon: 'account-group-outline',
    routes: [
      {
        name: 'Groups',
        path: 'groups',
        getComponent: () =>
          require('../pages/groups/list/GroupsPage').GroupsPage,
      },
      {
        name: 'GroupHome',
        path: 'groups/:groupId',
        // One screen per group, so a subgroup opens above its parent.
        getId: ({params}) => params.groupId,
        getComponent: () =>
          require('../pages/groups/home/GroupHomePage').GroupHomePage,
      },
    ],
  },
  {
    name: 'MoreTab',
    labelKey: 'navigation.tabs.more',
    icon: 'dots-horizontal',
    useUnreadCount: useUnreadInboxCount,
    routes: [
      {
        name: 'More',
        path: 'more',
        getComponent: () => require('../pages/more/MorePage').MorePage,
      },
    ],
  },
];
