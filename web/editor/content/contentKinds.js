/** `emptyFields` are the fields of a new item, in the order of its form. */
export const CONTENT_KINDS = {
  devotionals: {
    path: 'devotionals',
    listRoute: 'Devotionals',
    itemRoute: 'Devotional',
    emptyFields: {
      title: '',
      passageRef: '',
      date: null,
      discipline: 'prayer',
      body: '',
      reflection: '',
    },
  },
  challenges: {
    path: 'challenges',
    listRoute: 'Challenges',
    itemRoute: 'Challenge',
    emptyFields: {
      title: '',
      discipline: 'prayer',
      summary: '',
      tasks: [''],
      caution: '',
    },
  },
  libraryItems: {
    path: 'library',
    listRoute: 'Library',
    itemRoute: 'LibraryItem',
    emptyFields: {
      title: '',
      type: 'article',
      discipline: 'prayer',
      summary: '',
      url: '',
      body: '',
    },
  },
  themes: {
    path: 'themes',
    listRoute: 'Themes',
    itemRoute: 'Theme',
    emptyFields: {
      name: '',
      discipline: 'prayer',
      verseRef: '',
      verseText: '',
      summary: '',
      habitName: '',
    },
  },
};
