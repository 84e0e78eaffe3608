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

describe('sortByName', () => {
  const PROFILES = [
    {id: 'zoe', displayName: 'Zoe'},
    {id: 'emile', displayName: 'Émile'},
    {id: 'ben', displayName: 'ben'},
  ];

  function sortUserIds(userIds) {
    const people = userIds.map((userId) => ({userId}));
    return sortByName(people, PROFILES).map(({userId}) => userId);
  }

  test('ignores case and accents', () => {
    expect(sortUserIds(['zoe', 'emile', 'ben'])).toEqual([
      'ben',
      'emile',
      'zoe',
    ]);
  });

  test('puts unknown names last', () => {
    expect(sortUserIds(['unknown', 'zoe'])).toEqual(['zoe', 'unknown']);
  });
});
