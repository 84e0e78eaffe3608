import moment from 'moment-timezone';
import {adminAuth} from './admin.mjs';
import {writeContentItem} from './contentDocuments.mjs';
import {createMember, TEST_PASSWORD} from './members.mjs';
import {seedSampleFriends} from './sampleFriends.mjs';
import {seedGroupContent} from './sampleGroupContent.mjs';
import {
  SAMPLE_GROUP_ID,
  SAMPLE_INVITE_CODE,
  SAMPLE_PEOPLE,
  seedSampleGroups,
} from './sampleGroups.mjs';
import {seedOperatorQueues} from './sampleOperatorQueues.mjs';
import {attachSamplePhoto} from './samplePhoto.mjs';
import {seedSamplePins} from './samplePins.mjs';
import {loadSampleRecords} from './sampleRecords.mjs';
import {seedSampleReport} from './sampleReports.mjs';
import {SAMPLE_VIDEO} from './sampleVideo.mjs';
import {printStaffLogins, seedStaffLogins} from './staff.mjs';

const NEW_MEMBER_EMAIL = 'new@example.com';
const SAMPLE_MEMBER_EMAIL = 'sample@example.com';
const SAMPLE_MEMBER_ID = 'sampleMember';

/** Resolves null if the member exists. */
async function createMemberIfMissing(member) {
  const {users} = await adminAuth.getUsers([{email: member.email}]);
  return users.length === 0 ? createMember(member) : null;
}

/** Creates the test logins and the sample video. An existing login keeps its data. */
export async function seedTestLogins() {
  const now = Date.now();
  const timeZone = moment.tz.guess();
  const today = moment.tz(now, timeZone).format('YYYY-MM-DD');

  await writeContentItem('libraryItems', SAMPLE_VIDEO);
  await seedStaffLogins();
  await createMemberIfMissing({
    email: NEW_MEMBER_EMAIL,
    user: {displayName: 'Noah', timeZone},
  });
  const sampleMember = await createMemberIfMissing({
    userId: SAMPLE_MEMBER_ID,
    email: SAMPLE_MEMBER_EMAIL,
    user: {displayName: 'Ana', timeZone},
    records: loadSampleRecords({
      userId: SAMPLE_MEMBER_ID,
      now,
      today,
      timeZone,
    }),
  });
  if (sampleMember) {
    await attachSamplePhoto(sampleMember.uid);
    await seedSampleGroups({hostId: sampleMember.uid, timeZone, now});
    await seedSampleFriends({userId: sampleMember.uid, now});
    await seedGroupContent({userId: sampleMember.uid, timeZone, today, now});
    await seedSamplePins({userId: sampleMember.uid});
    await seedOperatorQueues({now});
    await seedSampleReport({
      groupId: SAMPLE_GROUP_ID,
      authorId: 'samplePeter',
      reporterId: 'sampleMiriam',
      now,
    });
  }
}

export function printTestLogins() {
  const [cohost, member] = SAMPLE_PEOPLE;
  console.log(`Test logins (password: ${TEST_PASSWORD})`);
  console.log(
    `  ${SAMPLE_MEMBER_EMAIL}  a member with sample data, Host of the sample group`,
  );
  console.log(`  ${cohost.email}  its Co-host, on the Host plan`);
  console.log(`  ${member.email}  one of its members`);
  console.log(
    `  ${NEW_MEMBER_EMAIL}     a member with no data (the group's code is ${SAMPLE_INVITE_CODE})`,
  );
  printStaffLogins();
}
