import {createTestGroupReminder, createTestPost} from '../../dev/seed/feed.mjs';
import {createNamedMember} from '../../dev/seed/groupMembers.mjs';
import {createTestGroup, createTestHandoff} from '../../dev/seed/groups.mjs';
import {
  reserveTestPosition,
  writePresence,
} from '../../dev/seed/mapPresence.mjs';
import {writeMessages} from '../../dev/seed/messages.mjs';
import {createTestFriendship} from '../../dev/seed/profiles.mjs';
import {seedSampleReport} from '../../dev/seed/sampleReports.mjs';
import {
  writeActivity,
  writeCommit,
  writeRequest,
} from '../../dev/seed/sharing.mjs';
import {getPairId} from '../../functions/domain/friends.js';
import {captureScreen, signIn, test} from '../support';
import {tapButton} from '../support/account';

// Each has the maximum length of its field.
const SPACED_NAME =
  'María de los Ángeles Wolfeschlegelsteinhausen-Montgomery III';
const UNBROKEN_NAME = 'Wolfeschlegelsteinhausenbergerdorff'.padEnd(60, 'mw');
const GROUP_NAME =
  'Northside Community Church Young Adults Thursday Bible Study';
const TITLE = `${GROUP_NAME} ${UNBROKEN_NAME}`.slice(0, 120);

/** Resolves a `member` who co-hosts a group of `host`, a friend with an unbroken name, with `other`. */
async function createCommunity() {
  const [member, host, other] = await Promise.all(
    [SPACED_NAME, UNBROKEN_NAME, SPACED_NAME].map(createNamedMember),
  );
  const group = await createTestGroup({
    name: GROUP_NAME,
    description: TITLE,
    hostId: host.uid,
    cohostIds: [member.uid],
    memberIds: [other.uid],
  });
  const subgroup = await createTestGroup({
    name: UNBROKEN_NAME,
    parentId: group.id,
    hostId: host.uid,
    memberIds: [member.uid],
  });
  await createTestFriendship({userId: member.uid, otherId: host.uid});
  return {member, host, other, group, subgroup};
}

async function capturePath(page, {path, name, text = UNBROKEN_NAME}) {
  await page.goto(path);
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, name);
}

test('long names in groups', async ({page}) => {
  const {member, host, other, group, subgroup} = await createCommunity();
  const groupPath = `/groups/${group.id}`;
  await createTestHandoff({group, toId: member.uid});
  await seedSampleReport({
    groupId: group.id,
    authorId: other.uid,
    reporterId: host.uid,
  });
  await signIn(page, member);

  for (const screen of [
    {path: '/groups', name: 'groups/list-long'},
    {path: groupPath, name: 'groups/offer-long', text: 'asked you to host'},
    {path: `${groupPath}/subgroups`, name: 'groups/subgroups-long'},
    {path: `/join/${subgroup.inviteCode}`, name: 'groups/preview-long'},
    {
      path: `${groupPath}/reports`,
      name: 'reports/queue-long',
      text: SPACED_NAME,
    },
    {path: `${groupPath}/members`, name: 'groups/members-long'},
  ]) {
    await capturePath(page, screen);
  }
  await tapButton(page, `Manage ${SPACED_NAME}`);
  await tapButton(page, 'Remove and ban');
  await captureScreen(page, 'groups/ban-long');
});

test('long names in the feed and chat', async ({page}) => {
  const {member, host, subgroup} = await createCommunity();
  const groupId = subgroup.id;
  const authorId = host.uid;
  await createTestGroupReminder({groupId, title: TITLE});
  const resource = await createTestPost({
    groupId,
    authorId,
    kind: 'resource',
    title: TITLE,
    url: `https://${UNBROKEN_NAME}.example.com`,
    pinned: true,
    comments: [{authorId: member.uid, body: UNBROKEN_NAME}],
  });
  for (const conversationId of [groupId, getPairId(member.uid, authorId)]) {
    await writeMessages({
      conversationId,
      messages: [
        {authorId, text: TITLE},
        {authorId: member.uid, text: 'Amen', replyToId: 'message0'},
        {
          authorId,
          text: 'Join us at https://example.com/meet, with John 15 open.',
        },
      ],
    });
  }
  await signIn(page, member);

  for (const screen of [
    {path: '/inbox', name: 'friends/inbox-long'},
    {path: `/groups/${groupId}`, name: 'feed/home-long', text: TITLE},
    {path: `/${resource.path}`, name: 'feed/resource-long', text: SPACED_NAME},
    {path: '/messages', name: 'chat/list-long'},
    {path: `/messages/${groupId}`, name: 'chat/group-long', text: 'Amen'},
  ]) {
    await capturePath(page, screen);
  }
});

test('long names among friends', async ({page}) => {
  const {member, host, other, group} = await createCommunity();
  const position = await reserveTestPosition();
  await createTestFriendship({
    userId: other.uid,
    otherId: member.uid,
    status: 'pending',
  });
  const request = await writeRequest({
    ownerId: host.uid,
    title: TITLE,
    requestedForName: SPACED_NAME,
    visibility: 'groups',
    audienceIds: [group.id],
  });
  await writeCommit({...request, userId: other.uid});
  await writeActivity({ownerId: host.uid, kind: 'answer', title: TITLE});
  for (const {uid: userId} of [member, host]) {
    await writePresence({
      userId,
      position,
      cityName: UNBROKEN_NAME,
      churchName: GROUP_NAME,
    });
  }
  await signIn(page, member);

  for (const screen of [
    {path: '/friends', name: 'friends/list-long'},
    {path: `/profiles/${host.uid}`, name: 'friends/profile-long'},
    {path: `/groups/${group.id}/prayers`, name: 'sharing/group-long'},
    {
      path: `/shared-prayer/${host.uid}/${request.requestId}`,
      name: 'sharing/shared-detail-long',
    },
    {path: '/activity', name: 'sharing/feed-long'},
    {path: '/nearby', name: 'nearby/map-long', text: '1 person'},
  ]) {
    await capturePath(page, screen);
  }
});
