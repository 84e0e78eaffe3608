export const JOURNAL_ROUTES = [
  {
    name: 'JournalEditor',
    path: 'journal/edit',
    getComponent: () =>
      require('../../pages/journal/editor/JournalEditorPage').JournalEditorPage,
  },
  {
    name: 'JournalRevisions',
    path: 'journal/:entryId/versions',
    getComponent: () =>
      require('../../pages/journal/revisions/RevisionsPage').RevisionsPage,
  },
  {
    name: 'JournalDeleted',
    path: 'journal/deleted',
    getComponent: () =>
      require('../../pages/journal/deleted/DeletedEntriesPage')
        .DeletedEntriesPage,
  },
];
