import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createTestId} from '../../../dev/seed/groups.mjs';
import {createContentFunctions} from '../../../functions/content/createContentFunctions';
import {publishContent as publishStarterContent} from '../../../scripts/content/publishContent.mjs';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';

const firestore = createIsolatedFirestore();
const functions = createContentFunctions({firestore});

const FIELDS = {
  devotionals: {
    discipline: 'prayer',
    title: 'Still waters',
    passageRef: 'ps 23:1-3',
    body: 'The shepherd leads.',
    reflection: 'Where do you rest?',
    date: null,
  },
  themes: {
    discipline: 'prayer',
    name: 'Be Still',
    verseRef: 'Psalm 46:10',
    verseText: 'Be still, and know that I am God.',
    summary: 'A few quiet minutes.',
    habitName: 'Five quiet minutes',
  },
};

function createItem(collection = 'devotionals') {
  const itemId = createTestId();
  const readDocument = async (documentPath) =>
    (await firestore.doc(documentPath).get()).data();
  return {
    itemId,
    callFunction: (
      name,
      {baseRevision = 0, token = {editor: true}, ...changes} = {},
    ) =>
      functions[name].run({
        auth: {uid: 'editor', token},
        data: {
          collection,
          itemId,
          baseRevision,
          fields: {...FIELDS[collection], ...changes},
        },
      }),
    readPublished: () => readDocument(`${collection}/${itemId}`),
    readEdit: () => readDocument(`contentEdits/${collection}_${itemId}`),
  };
}

async function publishStarterFile(itemId, fields) {
  const directory = await mkdtemp(path.join(tmpdir(), 'content-'));
  await mkdir(path.join(directory, 'devotionals'));
  await writeFile(
    path.join(directory, 'devotionals', `${itemId}.json`),
    JSON.stringify(fields),
  );
  await publishStarterContent(firestore, directory);
  await rm(directory, {recursive: true});
}

describe.each(Object.keys(functions))('%s', (name) => {
  test.each([{}, {moderator: true}])('rejects the claims %j', async (token) => {
    await expect(
      createItem().callFunction(name, {token}),
    ).rejects.toMatchObject({
      details: {reason: 'staff-role-required'},
    });
  });

  test('rejects a stale baseRevision', async () => {
    const item = createItem();
    await item.callFunction('saveContentDraft', {title: 'First editor'});

    await expect(item.callFunction(name)).rejects.toMatchObject({
      details: {reason: 'revision-conflict'},
    });
    expect((await item.readEdit()).draft.title).toBe('First editor');
  });

  test('resolves the same revision for a retry', async () => {
    const item = createItem();
    await item.callFunction(name);

    expect(await item.callFunction(name)).toEqual({revision: 1});
  });
});

test('publishContent stores the reference in both notations', async () => {
  const item = createItem();

  await item.callFunction('publishContent');

  expect(await item.readPublished()).toMatchObject({
    passageRef: 'Psalm 23:1–3',
    passageOsis: 'Ps.23.1-Ps.23.3',
  });
});

test('publishContent rejects a verse that does not exist', async () => {
  const result = createItem().callFunction('publishContent', {
    passageRef: 'Psalm 23:9',
  });

  await expect(result).rejects.toMatchObject({
    details: {reason: 'invalid-input'},
  });
});

test('saveContentDraft leaves the published document unchanged', async () => {
  const item = createItem();
  await item.callFunction('publishContent');
  const published = await item.readPublished();

  await item.callFunction('saveContentDraft', {baseRevision: 1, title: ''});

  expect(await item.readPublished()).toEqual(published);
});

test('only one of two concurrent devotionals gets a date', async () => {
  const results = await Promise.allSettled(
    [createItem(), createItem()].map((item) =>
      item.callFunction('publishContent', {date: '2031-03-01'}),
    ),
  );

  expect(results.flatMap(({reason}) => reason?.details ?? [])).toEqual([
    {reason: 'date-taken', title: 'Still waters'},
  ]);
});

test('a devotional can be published again on its own date', async () => {
  const item = createItem();
  const date = '2031-03-02';
  await item.callFunction('publishContent', {date});

  await item.callFunction('publishContent', {
    baseRevision: 1,
    date,
    title: 'Revised',
  });

  expect(await item.readPublished()).toMatchObject({date, title: 'Revised'});
});

test('publishContent rejects a second Theme for a discipline', async () => {
  await createItem('themes').callFunction('publishContent');

  await expect(
    createItem('themes').callFunction('publishContent'),
  ).rejects.toMatchObject({
    details: {reason: 'discipline-taken'},
  });
});

test.each([
  ['unpublishContent', FIELDS.devotionals],
  ['deleteContent', null],
])(
  '%s leaves a tombstone and the expected draft',
  async (name, expectedDraft) => {
    const item = createItem();
    await item.callFunction('publishContent');

    await item.callFunction(name, {baseRevision: 1});

    expect(Object.keys(await item.readPublished()).sort()).toEqual([
      'clearedAt',
      'updatedAt',
    ]);
    expect((await item.readEdit()).draft).toEqual(expectedDraft);
  },
);

test.each(['publishContent', 'unpublishContent', 'deleteContent'])(
  'content:publish does not overwrite the result of %s',
  async (name) => {
    const item = createItem();
    await publishStarterFile(item.itemId, {title: 'Starter'});
    await item.callFunction(name);
    const published = await item.readPublished();

    await publishStarterFile(item.itemId, {title: 'Revised starter'});

    expect(await item.readPublished()).toEqual(published);
  },
);
