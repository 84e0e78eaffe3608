import {
  buildNewEntry,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../logic/journal/entries';
import {
  addSyncFields,
  canWrite,
  OWNER_ID,
  testSyncedDocument,
} from '../support/rules';

const TOO_LONG_BODY = 'a'.repeat(MAX_BODY_LENGTH + 1);

describe('journalEntries', () => {
  const path = `users/${OWNER_ID}/journalEntries/entry1`;
  const fields = buildNewEntry({date: '2027-01-22', createdAt: 1});

  testSyncedDocument({
    path,
    fields,
    invalidChanges: [
      {date: '1/22/2027'},
      {title: 'a'.repeat(MAX_TITLE_LENGTH + 1)},
      {bodyHtml: TOO_LONG_BODY},
      {excerpt: 'a'.repeat(401)},
      {lineage: []},
      {promptId: 1},
      {promptText: 'a'.repeat(2001)},
      {templateId: ''},
      {bookmarked: 'yes'},
      {attachments: []},
      {createdAt: 'text'},
    ],
  });

  test('the longest body of three-byte characters fits in a document', async () => {
    const data = addSyncFields({
      ...fields,
      bodyHtml: '祷'.repeat(MAX_BODY_LENGTH),
    });

    expect(await canWrite({userId: OWNER_ID, path, data})).toBe(true);
  });
});

describe('journalRevisions', () => {
  testSyncedDocument({
    path: `users/${OWNER_ID}/journalRevisions/entry1_version1`,
    fields: {recordId: 'entry1', bodyHtml: '<p>Amen</p>', writtenAt: 1},
    invalidChanges: [
      {recordId: ''},
      {bodyHtml: TOO_LONG_BODY},
      {writtenAt: 'text'},
    ],
  });
});
