export const OWN_DATA_ROUTES = [
  {
    name: 'EmailEditor',
    path: 'settings/email',
    getComponent: () =>
      require('../../pages/credentials/EmailEditorPage').EmailEditorPage,
  },
  {
    name: 'PasswordEditor',
    path: 'settings/password',
    getComponent: () =>
      require('../../pages/credentials/PasswordEditorPage').PasswordEditorPage,
  },
  {
    name: 'DataDownload',
    path: 'settings/download',
    getComponent: () =>
      require('../../pages/ownData/download/DataDownloadPage').DataDownloadPage,
  },
  {
    name: 'DeleteAccount',
    path: 'delete-account',
    getComponent: () =>
      require('../../pages/ownData/deletion/DeleteAccountPage')
        .DeleteAccountPage,
  },
];
