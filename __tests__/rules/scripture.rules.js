import {
  addSyncFields,
  canWrite,
  OWNER_ID,
  testSyncedDocument,
} from '../support/rules';

const USER_PATH = `users/${OWNER_ID}`;
const HIGHLIGHT = {color: 'yellow', highlightedAt: 1};

describe('highlights', () => {
  testSyncedDocument({
    path: `${USER_PATH}/highlights/1Thess.5.17`,
    fields: HIGHLIGHT,
    invalidChanges: [{color: 'black'}, {highlightedAt: 'text'}],
    invalidChangesById: {'John.3': {}},
  });
});

test.each([
  [{bibleTranslation: 'kjv', bibleApp: 'oliveTree'}, true],
  [{bibleTranslation: 'other'}, false],
  [{bibleApp: 'other'}, false],
])('writing the settings %j is allowed: %s', async (fields, expected) => {
  expect(
    await canWrite({
      userId: OWNER_ID,
      path: USER_PATH,
      data: addSyncFields(fields),
    }),
  ).toBe(expected);
});
