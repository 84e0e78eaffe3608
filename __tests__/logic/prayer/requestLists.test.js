import {
  listRequestsByStatus,
  searchRequests,
} from '../../../logic/prayer/requestLists';

test.each([
  ['open', ['new', 'old']],
  ['answered', ['answeredLast', 'answeredFirst']],
])('the %s list is ordered %j', (status, expectedIds) => {
  const requests = [
    {id: 'old', status: 'open', createdAt: 1},
    {id: 'new', status: 'open', createdAt: 2},
    {id: 'answeredFirst', status: 'answered', createdAt: 4, answeredAt: 5},
    {id: 'answeredLast', status: 'answered', createdAt: 3, answeredAt: 6},
    {id: 'archived', status: 'archived', createdAt: 7, answeredAt: 8},
  ];

  expect(listRequestsByStatus(requests, status).map(({id}) => id)).toEqual(
    expectedIds,
  );
});

describe('searchRequests', () => {
  const request = {
    title: 'Mom’s surgery (Monday)',
    details: '平安 🙏',
    requestedForName: 'José',
    answerNote: 'Home again',
    updates: {kept: {text: 'Delayed', createdAt: 1}, deleted: null},
  };

  test.each([
    '',
    '  ',
    'SURG',
    "mom's",
    'jose',
    ' monday  josé ',
    '(',
    '平安',
    '🙏',
    'home',
    'delayed',
  ])('%j matches', (query) => {
    expect(searchRequests([request], query)).toEqual([request]);
  });

  test.each(['tuesday', 'surgery tuesday', '.*'])(
    '%j does not match',
    (query) => {
      expect(searchRequests([request], query)).toEqual([]);
    },
  );
});
