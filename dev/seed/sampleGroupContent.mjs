import {SAMPLE_GROUP_ID, SAMPLE_PEOPLE} from './sampleGroups.mjs';
import {writeSampleGroupMessages} from './sampleMessages.mjs';
import {seedActivity, seedSharedPrayers} from './sampleSharing.mjs';

/** Writes the messages, prayers and activity shared with `userId`, the sample group's Host. Requires the sample friendships. */
export async function seedGroupContent({userId, timeZone, today, now}) {
  const [danielId, miriamId, joyId] = SAMPLE_PEOPLE.map(
    (person) => person.userId,
  );
  const context = {
    groupId: SAMPLE_GROUP_ID,
    userId,
    memberIds: [miriamId, danielId, joyId],
    now,
  };

  await writeSampleGroupMessages(context);
  await seedSharedPrayers({...context, friendId: miriamId});
  await seedActivity({userId, friendId: miriamId, partnerId: danielId, today});
}
