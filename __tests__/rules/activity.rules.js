import {MAX_ACTIVITY_TEXT_LENGTH} from '@streamside/functions/domain/activities';
import {MAX_AUDIENCE_SIZE} from '@streamside/functions/domain/sharing';

import {
  buildAnswerActivity,
  buildHabitActivity,
  buildMilestoneActivity,
  buildPostActivity,
} from '../../logic/activity/activities';
import {canWrite, OWNER_ID, testAccess} from '../support/rules';

const HABIT = {id: 'habit1', name: 'Morning prayer', discipline: 'prayer'};
const ACTIVITIES = {
  post: {
    ...buildPostActivity('post1'),
    text: 'a'.repeat(MAX_ACTIVITY_TEXT_LENGTH),
  },
  milestone: buildMilestoneActivity(HABIT, 30),
  answer: buildAnswerActivity({id: 'request1', title: 'A home'}),
  habit: buildHabitActivity(HABIT, ['mentor']),
};

function convertToDocument({id, ...data}) {
  return {path: `users/${OWNER_ID}/activities/${id}`, data};
}

function canShare(activity) {
  return canWrite({userId: OWNER_ID, ...convertToDocument(activity)});
}

describe('activities', () => {
  testAccess({
    ...convertToDocument(ACTIVITIES.post),
    owner: ['create', 'get', 'list', 'update', 'delete'],
  });

  test.each(Object.keys(ACTIVITIES))(
    'accepts the %s that the app builds',
    async (kind) => {
      expect(await canShare(ACTIVITIES[kind])).toBe(true);
    },
  );

  test.each([
    ['post', {ownerId: 'other'}],
    ['post', {id: 'a.b'}],
    ['answer', {kind: 'poll'}],
    ['post', {discipline: 'prayer'}],
    ['post', {dayCount: 1}],
    ['post', {habitId: 'habit1'}],
    ['post', {text: ''}],
    ['answer', {title: ''}],
    ['milestone', {dayCount: 0}],
    ['milestone', {discipline: null}],
    ['habit', {habitId: 'a/b'}],
    ['habit', {audienceIds: 'mentor'}],
  ])('rejects kind %s with %j', async (kind, changes) => {
    expect(await canShare({...ACTIVITIES[kind], ...changes})).toBe(false);
  });

  test('rejects audienceIds above the limit', async () => {
    const audienceIds = Array(MAX_AUDIENCE_SIZE + 1).fill('friend');

    expect(await canShare({...ACTIVITIES.habit, audienceIds})).toBe(false);
  });

  test('rejects a text above the limit', async () => {
    expect(
      await canShare({...ACTIVITIES.post, text: `${ACTIVITIES.post.text}a`}),
    ).toBe(false);
  });
});

describe('feedItems', () => {
  testAccess({
    path: `users/${OWNER_ID}/feedItems/copy1`,
    data: {ownerId: 'other'},
    owner: ['get', 'list'],
  });
});
