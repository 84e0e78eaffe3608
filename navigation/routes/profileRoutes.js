export const PROFILE_ROUTES = [
  {
    name: 'Profile',
    path: 'profiles/:userId',
    getComponent: () =>
      require('../../pages/profiles/card/ProfilePage').ProfilePage,
  },
  {
    name: 'ProfileLink',
    path: 'people/:handle',
    getComponent: () =>
      require('../../pages/profiles/card/ProfileLinkPage').ProfileLinkPage,
  },
  {
    name: 'ProfileEditor',
    path: 'settings/profile',
    getComponent: () =>
      require('../../pages/profiles/editor/ProfileEditorPage')
        .ProfileEditorPage,
  },
  {
    name: 'Friends',
    path: 'friends',
    getComponent: () =>
      require('../../pages/friends/list/FriendsPage').FriendsPage,
  },
  {
    name: 'PeopleSearch',
    path: 'friends/search',
    getComponent: () =>
      require('../../pages/friends/search/PeopleSearchPage').PeopleSearchPage,
  },
  {
    name: 'BlockedPeople',
    path: 'settings/blocked',
    getComponent: () =>
      require('../../pages/friends/blocked/BlockedPeoplePage')
        .BlockedPeoplePage,
  },
  {
    name: 'Inbox',
    path: 'inbox',
    getComponent: () => require('../../pages/inbox/InboxPage').InboxPage,
  },
];
