import {selectChangedFields} from '../../../logic/forms/selectChangedFields';
import {
  getRequestValues,
  requestSchema,
} from '../../../logic/prayer/requestForm';
import {
  listOwnGroupRequests,
  listPrayingIds,
  listTabRequests,
  mergeCopies,
} from '../../../logic/prayer/sharedRequests';

const COPY = {
  addedById: 'miriam',
  requestId: 'request1',
  title: 'Surgery',
  prayingIds: [],
  updatedAt: 1,
};

describe('mergeCopies', () => {
  test('copies from two groups become one request with the later text', () => {
    const copies = [
      {
        ...COPY,
        groupId: 'group2',
        prayingIds: ['ana', 'joy'],
        title: 'Recovery',
        updatedAt: 2,
      },
      {...COPY, groupId: 'group1', prayingIds: ['ana']},
    ];

    expect(mergeCopies(copies, new Set())).toMatchObject([
      {
        id: 'request1',
        title: 'Recovery',
        groupIds: ['group1', 'group2'],
        prayingIds: ['ana', 'joy'],
      },
    ]);
  });

  test('the same request ID from two owners stays two requests', () => {
    expect(
      mergeCopies([COPY, {...COPY, addedById: 'joy'}], new Set()),
    ).toHaveLength(2);
  });

  test('the requests of an excluded member are omitted', () => {
    expect(mergeCopies([COPY], new Set(['miriam']))).toEqual([]);
  });
});

describe('listPrayingIds', () => {
  const commit = {
    requestOwnerId: 'miriam',
    lastPrayedAt: 1,
    steppedBack: false,
  };
  const options = {userId: 'ana', hiddenUserIds: new Set(['blocked'])};

  test.each([
    ['adds the member before the server has', ['joy'], commit, ['ana', 'joy']],
    [
      'removes the member before the server has',
      ['joy', 'ana'],
      {...commit, steppedBack: true},
      ['joy'],
    ],
    ['omits a hidden member', ['joy', 'blocked'], null, ['joy']],
    ['does not count the owner', [], {...commit, requestOwnerId: 'ana'}, []],
  ])('%s', (_name, prayingIds, ownCommit, expectedIds) => {
    expect(listPrayingIds({...options, prayingIds, commit: ownCommit})).toEqual(
      expectedIds,
    );
  });
});

describe('listOwnGroupRequests', () => {
  const requests = [
    {
      id: 'request1',
      visibility: 'groups',
      audienceIds: ['group1'],
      status: 'open',
    },
  ];
  const options = {requests, summaries: [], copies: [], groupId: 'group1'};

  test('includes a request that has no copy yet', () => {
    expect(listOwnGroupRequests(options)).toMatchObject([
      {id: 'request1', prayingIds: []},
    ]);
  });

  test('omits a request that a moderator removed', () => {
    const summaries = [{id: 'request1', removedGroupIds: ['group1']}];

    expect(listOwnGroupRequests({...options, summaries})).toEqual([]);
  });
});

test.each([
  ['open', ['own']],
  ['shared', ['open', 'other', 'prayedFor']],
  ['answered', ['prayedFor']],
])('the %s tab lists %j', (tab, expectedIds) => {
  const requests = listTabRequests({
    tab,
    userId: 'ana',
    ownRequests: [{id: 'own', status: 'open'}],
    sharedRequests: [
      {id: 'prayedFor', status: 'answered', answeredAt: 1, prayingIds: ['ana']},
      {id: 'other', status: 'answered', answeredAt: 2, prayingIds: []},
      {id: 'open', status: 'open', prayingIds: ['ana']},
    ],
  });

  expect(requests.map(({id}) => id)).toEqual(expectedIds);
});

describe('audience in the editor', () => {
  const values = getRequestValues({
    title: 'Surgery',
    visibility: 'groups',
    audienceIds: ['group1'],
  });

  test('a request whose audience became empty opens as private', () => {
    expect(getRequestValues({...values, audienceIds: []}).visibility).toBe(
      'private',
    );
  });

  test('sharing with nobody selected is invalid', () => {
    const {error} = requestSchema.safeParse({...values, audienceIds: []});

    expect(error.issues).toMatchObject([
      {path: ['audienceIds'], message: 'sharedPrayer.editor.audienceRequired'},
    ]);
  });

  test('an unchanged audience is not saved', () => {
    expect(
      selectChangedFields({
        initialValues: values,
        values: requestSchema.parse(values),
      }),
    ).toEqual({});
  });
});
