export const PROFILE_ROUTES = [
  {
    name: 'ProfileEditor',
    path: 'settings/profile',
    getComponent: () =>
      require('../../pages/profiles/editor/ProfileEditorPage')
        .ProfileEditorPage,
  },
];
