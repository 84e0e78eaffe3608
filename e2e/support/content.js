import challengeFields from '../../content/challenges/a-week-of-quiet-prayer.json';
import articleFields from '../../content/libraryItems/your-first-fast.json';
import {createEnrollmentRecord} from '../../dev/seed/enrollmentRecords.mjs';
import {addDays, listDates} from '../../logic/calendar/dates';
import {TODAY} from './habits';

export const CHALLENGE = {id: 'a-week-of-quiet-prayer', ...challengeFields};
export const ARTICLE = {id: 'your-first-fast', ...articleFields};

/** Returns the records of a member who completed days of `CHALLENGE`, then missed `missedCount`. */
export function createChallengeRecords({completedCount, missedCount = 0}) {
  const endDate = addDays(TODAY, -1 - missedCount);
  const dates = listDates(addDays(endDate, 1 - completedCount), endDate);
  return {challengeEnrollments: [createEnrollmentRecord(CHALLENGE, dates)]};
}

export function getFrame(page, title) {
  return page.getByTitle(title).contentFrame();
}
