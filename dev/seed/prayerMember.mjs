import {writeRecords} from './documents.mjs';
import {createMember} from './members.mjs';
import {createPrayerRecords} from './prayerRecords.mjs';

/** Creates a member who has the requests of `definitions`. `options` go to `createMember`. */
export async function createPrayerMember(definitions, {now, ...options}) {
  const member = await createMember(options);
  await writeRecords(
    member.uid,
    createPrayerRecords({userId: member.uid, now}, definitions),
  );
  return member;
}
