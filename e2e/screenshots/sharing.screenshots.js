import {createTestGroup} from '../../dev/seed/groups.mjs';
import {createHabitRecords} from '../../dev/seed/habitRecords.mjs';
import {DEFAULT_TIME_ZONE} from '../../dev/seed/members.mjs';
import {createTestFriendship} from '../../dev/seed/profiles.mjs';
import {
  seedActivity,
  seedSharedPrayers,
} from '../../dev/seed/sampleSharing.mjs';
import {sendEncouragement} from '../../functions/activity/sendEncouragement.js';
import {getLocalDate} from '../../logic/calendar/timeZones';
import {
  adminFirestore,
  createFeatureCapture,
  goOffline,
  test,
  writeRecords,
} from '../support';
import {tapButton} from '../support/account';
import {tapOption} from '../support/prayer';
import {createNamedMembers, openPath} from '../support/sharing';

const captureWhenVisible = createFeatureCapture('sharing');

async function createSampleMember() {
  const members = await createNamedMembers('Ana', 'Miriam', 'Daniel', 'Joy');
  const [userId, ...memberIds] = members.map(({uid}) => uid);
  const [, friendId, partnerId] = memberIds;
  const now = Date.now();
  const today = getLocalDate(now, DEFAULT_TIME_ZONE);
  const {id: groupId} = await createTestGroup({hostId: userId, memberIds});
  await createTestGroup({
    name: 'Grace Church welcome team',
    memberIds: [userId],
  });
  await createTestFriendship({userId, otherId: friendId});
  await createTestFriendship({
    userId,
    otherId: partnerId,
    kind: 'accountability',
  });
  await writeRecords(
    userId,
    createHabitRecords(today, [{pattern: 'DDDDDDDD'}]),
  );
  await seedSharedPrayers({userId, groupId, memberIds, friendId, now});
  await seedActivity({userId, friendId, partnerId, today});
  return {member: members[0], groupId, friendId};
}

test('shared prayer', async ({openDevice}) => {
  const {member, groupId} = await createSampleMember();
  const page = await openPath(openDevice, member, '/pray');
  await captureWhenVisible(page, '3 praying', 'mine');
  await page.getByText('Room at the table').tap();
  await captureWhenVisible(page, 'Daniel', 'own-detail');
  await tapButton(page, 'Edit request');
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Who can see this', 'editor-groups');
  await tapOption(page, 'Friends');
  await tapButton(page, 'Save');
  await captureWhenVisible(page, 'Choose at least one', 'editor-friends');
  await page.goto('/pray');
  await tapOption(page, 'Shared with me');
  await captureWhenVisible(page, 'Added by Miriam', 'shared-list');
  await page.getByTestId('pray.guidedCard').tap();
  await tapButton(page, 'Begin');
  await tapButton(page, 'Skip');
  await captureWhenVisible(page, 'The scan is done', 'guided');
  await page.goto(`/groups/${groupId}/prayers`);
  await captureWhenVisible(page, 'Added by Miriam', 'group');
  await page.getByText('We got the keys').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'We got the keys', 'group-answered');
  await page.getByText('Test results on Thursday').tap();
  await page.getByTestId('sharedPrayer.prayedButton').tap();
  await captureWhenVisible(page, 'Step back', 'shared-detail');
  await tapButton(page, 'More actions');
  await tapButton(page, 'Take out of Tuesday Table');
  await captureWhenVisible(page, 'Take it out', 'removal');
});

test('activity', async ({openDevice}) => {
  const {member, friendId} = await createSampleMember();
  const page = await openPath(openDevice, member, '/activity');
  await captureWhenVisible(page, '30-day streak', 'feed');
  await page.getByText('Last four weeks').tap();
  await captureWhenVisible(page, 'A missed day', 'shared-habit');
  await tapButton(page, 'Encourage');
  await captureWhenVisible(page, 'Cheering you on', 'encourage');
  await sendEncouragement({
    firestore: adminFirestore,
    userId: friendId,
    input: {ownerId: member.uid, activityId: 'post1', phrase: 'cheering'},
    now: Date.now(),
  });
  await page.goto('/activity?filter=own');
  await tapButton(page, '1 encouragement');
  await captureWhenVisible(page, 'Daniel', 'feed-own');
  await page.goto('/habits/habit1');
  await page.getByTestId('habitDetail.shareMilestoneRow').waitFor();
  await page.getByTestId('habitDetail.sharingRow').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, '7-day milestone', 'habit-detail');
  await page.getByText('7-day milestone').tap();
  await captureWhenVisible(page, 'Share with friends', 'milestone-editor');
  await tapButton(page, 'Close');
  await page.getByTestId('habitDetail.sharingRow').tap();
  await page.getByRole('checkbox', {name: 'Joy'}).tap();
  await captureWhenVisible(page, 'Joy', 'habit-sharing');
});

test('empty, unavailable and offline states', async ({openDevice}) => {
  const [member] = await createNamedMembers('Ana');
  const group = await createTestGroup({hostId: member.uid});
  const page = await openPath(openDevice, member, '/pray');
  await tapOption(page, 'Shared with me');
  await captureWhenVisible(page, 'See my groups', 'shared-empty');
  await page.goto(`/groups/${group.id}/prayers`);
  await captureWhenVisible(page, 'Pray for one another', 'group-empty');
  await page.goto('/shared-prayer/other/request1');
  await captureWhenVisible(page, 'no longer shared', 'shared-unavailable');
  await page.goto('/activity');
  await captureWhenVisible(page, 'Write a post', 'feed-empty');
  await goOffline(page);
  await page.reload();
  await captureWhenVisible(page, 'needs a connection', 'feed-offline');
});
