/** The six disciplines, in the order of the diamond's axes and of tie-breaking. */
export const DISCIPLINES = [
  'prayer',
  'bible',
  'journaling',
  'serving',
  'fasting',
  'worship',
];
