import {readFileSync} from 'node:fs';
import moment from 'moment-timezone';
import {createEnrollmentRecord} from './enrollmentRecords.mjs';

const CHALLENGE_ID = 'a-week-of-quiet-prayer';

/** Returns an enrollment in a starter challenge, on its third day. */
export function createSampleRecords({today}) {
  const fields = JSON.parse(
    readFileSync(`content/challenges/${CHALLENGE_ID}.json`, 'utf8'),
  );
  const dates = [2, 1].map((ageDays) =>
    moment.utc(today).subtract(ageDays, 'days').format('YYYY-MM-DD'),
  );
  return {
    challengeEnrollments: [
      createEnrollmentRecord({id: CHALLENGE_ID, ...fields}, dates),
    ],
  };
}
