import {DISCIPLINES} from '@streamside/functions/domain/disciplines';

import {OWNER_ID, testAccess, testSyncedDocument} from '../support/rules';

const scores = Object.fromEntries(
  DISCIPLINES.map((discipline) => [discipline, 50]),
);

describe('snapshotResults', () => {
  testSyncedDocument({
    path: `users/${OWNER_ID}/snapshotResults/result1`,
    fields: {answers: Array(24).fill(3), scores, themeId: 'prayer', takenAt: 1},
    invalidChanges: [
      {answers: Array(23).fill(3)},
      {answers: Array(24).fill(6)},
      {answers: '3'.repeat(24)},
      {scores: {running: 1, ...scores}},
      ...DISCIPLINES.map((discipline) => ({
        scores: {...scores, [discipline]: 101},
      })),
      {themeId: ''},
      {takenAt: 'text'},
    ],
  });
});

describe('themes', () => {
  testAccess({
    path: 'themes/prayer',
    data: {name: 'Be Still'},
    owner: ['get', 'list'],
    otherUser: ['get', 'list'],
  });
});
