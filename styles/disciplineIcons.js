/** The icon of each discipline; the same key names its color token. */
export const DISCIPLINE_ICONS = {
  prayer: 'hands-pray',
  bible: 'book-open-page-variant-outline',
  journaling: 'feather',
  serving: 'hand-heart-outline',
  fasting: 'water-outline',
  worship: 'music-note-outline',
  custom: 'sprout-outline',
};
