import {randomUUID} from 'node:crypto';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import {publishContent} from '../../scripts/content/publishContent.mjs';

const THEME_PATH = 'themes/rest';
const THEME = {
  title: 'Rest',
  verse: {text: 'Be still', reference: 'Psalm 46:10'},
};

let app;
let firestore;
let contentDirectory;

beforeEach(async () => {
  const projectId = `demo-content-${randomUUID().slice(0, 8)}`;
  app = initializeApp({projectId}, projectId);
  firestore = getFirestore(app);
  contentDirectory = await mkdtemp(path.join(tmpdir(), 'content-'));
  await writeItem(THEME_PATH, JSON.stringify(THEME));
});

afterEach(async () => {
  await deleteApp(app);
  await rm(contentDirectory, {recursive: true});
});

async function writeItem(documentPath, text) {
  const filePath = path.join(contentDirectory, `${documentPath}.json`);
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, text);
}

async function readDocument(documentPath) {
  const snapshot = await firestore.doc(documentPath).get();
  return snapshot.data();
}

test('publishes a file as the document with the same path', async () => {
  await publishContent(firestore, contentDirectory);

  expect(await readDocument(THEME_PATH)).toEqual({
    ...THEME,
    starterHash: expect.any(String),
    updatedAt: expect.any(Timestamp),
  });
});

test('publishes every directory as a collection', async () => {
  await writeItem('challenges/gratitude', '{"dayCount": 7}');

  await publishContent(firestore, contentDirectory);

  expect(await readDocument('challenges/gratitude')).toMatchObject({
    dayCount: 7,
  });
});

test('accepts a file with a byte order mark', async () => {
  await writeItem(THEME_PATH, `\uFEFF${JSON.stringify(THEME)}`);

  await publishContent(firestore, contentDirectory);

  expect(await readDocument(THEME_PATH)).toMatchObject(THEME);
});

test('names an invalid file and publishes nothing', async () => {
  await writeItem('themes/truncated', '{"title":');

  const result = publishContent(firestore, contentDirectory);

  await expect(result).rejects.toThrow('truncated.json is not valid JSON');
  expect(await readDocument(THEME_PATH)).toBeUndefined();
});

describe('with a published item', () => {
  beforeEach(() => publishContent(firestore, contentDirectory));

  test('writes nothing when the file is unchanged', async () => {
    const expectedDocument = await readDocument(THEME_PATH);

    const counts = await publishContent(firestore, contentDirectory);

    expect(counts.unchanged).toBe(1);
    expect(await readDocument(THEME_PATH)).toEqual(expectedDocument);
  });

  test('replaces the fields when the file changed', async () => {
    await writeItem(THEME_PATH, '{"title": "Sabbath"}');

    await publishContent(firestore, contentDirectory);

    expect(await readDocument(THEME_PATH)).toEqual({
      title: 'Sabbath',
      starterHash: expect.any(String),
      updatedAt: expect.any(Timestamp),
    });
  });

  test("keeps an editor's change when the file changed too", async () => {
    await firestore.doc(THEME_PATH).update({title: 'Stillness'});
    await writeItem(THEME_PATH, '{"title": "Sabbath"}');

    await publishContent(firestore, contentDirectory);

    expect(await readDocument(THEME_PATH)).toMatchObject({title: 'Stillness'});
  });

  test("keeps an editor's tombstone", async () => {
    await firestore.doc(THEME_PATH).set({deletedAt: 1});

    await publishContent(firestore, contentDirectory);

    expect(await readDocument(THEME_PATH)).toEqual({deletedAt: 1});
  });
});
