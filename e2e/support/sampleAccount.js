import challengeFields from '../../content/challenges/five-days-of-enough.json';
import {createChatMembers} from '../../dev/seed/chats.mjs';
import {writeRecords} from '../../dev/seed/documents.mjs';
import {createEnrollmentRecord} from '../../dev/seed/enrollmentRecords.mjs';
import {createTestGroup} from '../../dev/seed/groups.mjs';
import {reserveTestPosition} from '../../dev/seed/mapPresence.mjs';
import {DEFAULT_TIME_ZONE} from '../../dev/seed/members.mjs';
import {createTestFriendship} from '../../dev/seed/profiles.mjs';
import {seedSampleFeed} from '../../dev/seed/sampleFeed.mjs';
import {
  writeSampleDirectMessages,
  writeSampleGroupMessages,
} from '../../dev/seed/sampleMessages.mjs';
import {attachSamplePhoto} from '../../dev/seed/samplePhoto.mjs';
import {seedSamplePins} from '../../dev/seed/samplePins.mjs';
import {loadSampleRecords} from '../../dev/seed/sampleRecords.mjs';
import {seedSampleReport} from '../../dev/seed/sampleReports.mjs';
import {
  seedActivity,
  seedSharedPrayers,
} from '../../dev/seed/sampleSharing.mjs';
import {addDays, listDates} from '../../logic/calendar/dates';
import {getLocalDate} from '../../logic/calendar/timeZones';
import {ARTICLE, CHALLENGE} from './content';

const FINISHED_CHALLENGE = {id: 'five-days-of-enough', ...challengeFields};

async function writePrivateRecords(context) {
  const {userId, today} = context;
  const dates = listDates(
    addDays(today, -FINISHED_CHALLENGE.tasks.length),
    addDays(today, -1),
  );
  await writeRecords(userId, loadSampleRecords(context));
  await writeRecords(userId, {
    challengeEnrollments: [createEnrollmentRecord(FINISHED_CHALLENGE, dates)],
    journalRevisions: [
      {
        id: 'entry1_version1',
        recordId: 'entry1',
        writtenAt: context.now,
        bodyHtml: '<p>An <i>earlier</i> version.</p>',
      },
    ],
  });
  await attachSamplePhoto(userId);
}

/** Resolves the group that `userId` hosts for the three `memberIds`, of whom the first two are friends. */
async function writeCommunity(context) {
  const {userId, memberIds} = context;
  const [friendId, partnerId, cohostId] = memberIds;
  await createTestFriendship({userId, otherId: friendId});
  await createTestFriendship({
    userId,
    otherId: partnerId,
    kind: 'accountability',
  });
  const group = await createTestGroup({
    hostId: userId,
    cohostIds: [cohostId],
    memberIds: [friendId, partnerId],
  });
  const options = {...context, groupId: group.id, friendId};

  await Promise.all([
    seedSampleFeed({...options, hostId: userId, cohostId}),
    seedSampleReport({...options, authorId: partnerId, reporterId: friendId}),
    writeSampleGroupMessages(options),
    writeSampleDirectMessages(options),
    seedSharedPrayers(options),
    seedActivity({...options, partnerId}),
    seedSamplePins({userId, position: await reserveTestPosition()}),
  ]);
  return group;
}

/** Resolves a new `member` with the sample data of every feature, and `getParams(routeName)`, the path params of that data. */
export async function createSampleAccount() {
  const [member, friend, partner, cohost] = await createChatMembers([
    'Ana',
    'Miriam Haddad',
    'Daniel Okafor',
    'Joy Park',
  ]);
  const now = Date.now();
  const context = {
    userId: member.uid,
    memberIds: [friend.uid, partner.uid, cohost.uid],
    now,
    today: getLocalDate(now, DEFAULT_TIME_ZONE),
    timeZone: DEFAULT_TIME_ZONE,
  };
  await writePrivateRecords(context);
  const group = await writeCommunity(context);
  const otherGroup = await createTestGroup({hostId: cohost.uid});

  const defaultParams = {
    challengeId: CHALLENGE.id,
    conversationId: group.id,
    dayId: 'Mark:7001-8001',
    entryId: 'entry1',
    groupId: group.id,
    habitId: 'habit2',
    handle: friend.handle,
    inviteCode: otherGroup.inviteCode,
    itemId: ARTICLE.id,
    planId: 'mark',
    postId: 'reading',
    requestId: 'request1',
    resultId: 'sampleResult0',
    userId: friend.uid,
  };
  const paramsByRoute = {
    ChallengeFinish: {challengeId: FINISHED_CHALLENGE.id},
    SharedHabit: {ownerId: partner.uid, activityId: 'habit-habit1'},
    SharedPrayer: {ownerId: friend.uid, requestId: 'shared2'},
  };
  return {
    member,
    getParams: (routeName) => ({...defaultParams, ...paramsByRoute[routeName]}),
  };
}
