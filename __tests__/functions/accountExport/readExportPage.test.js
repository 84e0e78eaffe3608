import {
  FIRST_PAGE_LIMITS,
  MAX_PAGE_DOCUMENT_COUNT,
  MAX_PAGE_JSON_LENGTH,
  readExportPage,
  readFirstExportPages,
} from '../../../functions/accountExport/readExportPage';
import {EXPORT_SECTIONS} from '../../../functions/domain/accountExport';
import {
  callAs,
  createActiveMember,
  firestore,
} from '../../support/activeMember';

async function readPages(userId, section, cursor = null) {
  const page = await callAs(userId, readExportPage, {section, cursor});
  return [
    page.records,
    ...(page.cursor ? await readPages(userId, section, page.cursor) : []),
  ];
}

function writeDocuments(path, documentCount, fields) {
  const batch = firestore.batch();
  for (let index = 0; index < documentCount; index += 1) {
    batch.set(firestore.collection(path).doc(), fields);
  }
  return batch.commit();
}

describe('the export of a member who used every feature', () => {
  const recordsBySection = {};
  let member;

  beforeAll(async () => {
    member = await createActiveMember();
    for (const section of EXPORT_SECTIONS) {
      recordsBySection[section] = (
        await readPages(member.userId, section)
      ).flat();
    }
  });

  test.each(EXPORT_SECTIONS)('has records in %s', (section) => {
    expect(recordsBySection[section]).not.toEqual([]);
  });

  test('is whole in the result of readFirstExportPages', async () => {
    const pages = await callAs(member.userId, readFirstExportPages);

    expect(EXPORT_SECTIONS.map((section) => pages[section])).toEqual(
      EXPORT_SECTIONS.map((section) => ({
        records: recordsBySection[section],
        cursor: null,
      })),
    );
  });

  test('includes their post in a group that banned them', () => {
    expect(recordsBySection.posts.map(({body}) => body)).toEqual([
      member.marker,
      member.marker,
    ]);
  });

  test('converts a timestamp to epoch milliseconds', () => {
    expect(recordsBySection.messages[0].createdAt).toEqual(expect.any(Number));
  });

  test.each([
    'hiddenUserIds',
    'blockedByIds',
    'openReportIds',
    'Reported message',
  ])('omits %s', (text) => {
    expect(JSON.stringify(recordsBySection)).not.toContain(text);
  });
});

test('a page ends at the document limit', async () => {
  await writeDocuments(
    'conversations/group1/messages',
    MAX_PAGE_DOCUMENT_COUNT + 1,
    {authorId: 'ana'},
  );

  const pages = await readPages('ana', 'messages');

  expect(pages.map(({length}) => length)).toEqual([MAX_PAGE_DOCUMENT_COUNT, 1]);
});

test('a page ends at the size limit', async () => {
  await writeDocuments('users/ana/journalEntries', 5, {
    bodyHtml: 'a'.repeat(MAX_PAGE_JSON_LENGTH / 4),
  });

  const pages = await readPages('ana', 'journalEntries');

  expect(pages.map(({length}) => length)).toEqual([4, 1]);
});

test('readExportPage continues from the cursor of readFirstExportPages', async () => {
  await writeDocuments('users/ben/journalEntries', 5, {
    bodyHtml: 'a'.repeat(FIRST_PAGE_LIMITS.maxJsonLength / 2),
  });

  const {records, cursor} = (await callAs('ben', readFirstExportPages))
    .journalEntries;
  const laterPages = await readPages('ben', 'journalEntries', cursor);

  expect([records, ...laterPages].map(({length}) => length)).toEqual([2, 3]);
});

test('a tombstone is omitted', async () => {
  await writeDocuments('users/ana/habits', 1, {clearedAt: 1});

  expect(await readPages('ana', 'habits')).toEqual([[]]);
});
