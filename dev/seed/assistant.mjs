import moment from 'moment-timezone';
import {writeExchange} from '../../functions/assistant/messages.js';
import {FAKE_PROVIDER_NAME} from '../functions/modelClient.js';
import {adminFirestore} from './admin.mjs';
import {createMember} from './members.mjs';

export const SAMPLE_EXCHANGE = {
  text: 'What does it mean to remain in Jesus?',
  replyText:
    'Jesus uses the picture of a vine in John 15:5. A branch lives by staying joined to it, so remaining is less about effort and more about daily dependence.\n\nYou might read the whole chapter slowly and note each time the word appears.',
};

/** Returns a zone in which it is now about noon, so that no allowance resets during a test. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Creates a consenting member who has `used` replies today, and `exchanges` of `{text, replyText}`. */
export async function createAssistantMember({
  used = 0,
  exchanges = [],
  user,
  records,
} = {}) {
  const timeZone = getNoonTimeZone();
  const member = await createMember({
    user: {
      timeZone,
      isTimeZoneAutomatic: false,
      assistantConsent: {providerName: FAKE_PROVIDER_NAME, acceptedAt: 1},
      ...user,
    },
    records,
  });
  const batch = adminFirestore.batch();
  batch.set(adminFirestore.doc(`users/${member.uid}/assistantUsage/current`), {
    date: moment.tz(timeZone).format('YYYY-MM-DD'),
    used,
  });
  exchanges.forEach(({text, replyText}, index) =>
    writeExchange(batch, {
      firestore: adminFirestore,
      userId: member.uid,
      input: {requestId: `request${index}`, mode: 'question', text},
      replyText,
      now: index,
    }),
  );
  await batch.commit();
  return member;
}

export function createNumberedExchanges(exchangeCount) {
  return Array.from({length: exchangeCount}, (_, index) => ({
    ...SAMPLE_EXCHANGE,
    text: `Question ${index + 1}`,
  }));
}
