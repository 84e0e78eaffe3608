export const SCRIPTURE_ROUTES = [
  {
    name: 'Reader',
    path: 'bible',
    getComponent: () =>
      require('../../pages/scripture/reader/ReaderPage').ReaderPage,
  },
  {
    name: 'BibleSearch',
    path: 'bible/search',
    getComponent: () =>
      require('../../pages/scripture/search/BibleSearchPage').BibleSearchPage,
  },
  {
    name: 'Highlights',
    path: 'bible/highlights',
    getComponent: () =>
      require('../../pages/scripture/highlights/HighlightsPage').HighlightsPage,
  },
];
