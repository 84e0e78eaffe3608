export const NEARBY_ROUTES = [
  {
    name: 'Nearby',
    path: 'nearby',
    getComponent: () => require('../../pages/nearby/NearbyPage').NearbyPage,
  },
  {
    name: 'NearbySettings',
    path: 'nearby/settings',
    getComponent: () =>
      require('../../pages/nearby/settings/NearbySettingsPage')
        .NearbySettingsPage,
  },
];
