export const SETTINGS_ROUTES = [
  {
    name: 'Settings',
    path: 'settings',
    getComponent: () =>
      require('../../pages/settings/SettingsPage').SettingsPage,
  },
  {
    name: 'NameEditor',
    path: 'settings/name',
    getComponent: () =>
      require('../../pages/settings/NameEditorPage').NameEditorPage,
  },
  {
    name: 'SyncStatus',
    path: 'settings/sync',
    getComponent: () =>
      require('../../pages/settings/SyncStatusPage').SyncStatusPage,
  },
];
