export const REPORT_ROUTES = [
  {
    name: 'GroupReports',
    path: 'groups/:groupId/reports',
    getComponent: () =>
      require('../../pages/reports/queue/GroupReportsPage').GroupReportsPage,
  },
];
