export const SNAPSHOT_ROUTES = [
  {
    name: 'Snapshot',
    path: 'snapshot',
    getComponent: () =>
      require('../../pages/snapshot/statement/SnapshotPage').SnapshotPage,
  },
  {
    name: 'SnapshotResult',
    path: 'snapshot/results/:resultId',
    getComponent: () =>
      require('../../pages/snapshot/result/SnapshotResultPage')
        .SnapshotResultPage,
  },
  {
    name: 'SnapshotHistory',
    path: 'snapshot/history',
    getComponent: () =>
      require('../../pages/snapshot/history/SnapshotHistoryPage')
        .SnapshotHistoryPage,
  },
];
