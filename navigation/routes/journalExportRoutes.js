export const JOURNAL_EXPORT_ROUTES = [
  {
    name: 'JournalExport',
    path: 'journal/export',
    getComponent: () =>
      require('../../pages/journalExport/JournalExportPage').JournalExportPage,
  },
];
