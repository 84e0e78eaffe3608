import {
  describeConnection,
  getConnection,
} from '../../../logic/friends/connections';
import {sortByName} from '../../../logic/friends/sortByName';

test.each([
  ['pending', 'ana', 'You asked them to mentor you'],
  ['pending', 'ruth', 'Would like you as their mentor'],
  ['accepted', 'ana', 'Your mentor'],
  ['accepted', 'ruth', 'You are their mentor'],
])(
  'ana’s %s mentor request reads to %s as "%s"',
  (status, ownId, expectedText) => {
    const friendship = {
      userIds: ['ana', 'ruth'],
      kind: 'mentor',
      requestedById: 'ana',
      status,
    };

    expect(describeConnection(getConnection(friendship, ownId))).toBe(
      expectedText,
    );
  },
);

test('sortByName ignores case and accents, and puts unknown names last', () => {
  const people = ['unknown', 'zoe', 'emile', 'ben'].map((userId) => ({userId}));
  const profiles = [
    {id: 'zoe', displayName: 'Zoe'},
    {id: 'emile', displayName: 'Émile'},
    {id: 'ben', displayName: 'ben'},
  ];

  expect(sortByName(people, profiles).map(({userId}) => userId)).toEqual([
    'ben',
    'emile',
    'zoe',
    'unknown',
  ]);
});
