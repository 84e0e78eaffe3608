import {createHabitRecords} from '../../dev/seed/habitRecords.mjs';

/** The fake clock's date, a Friday. */
export const TODAY = '2027-01-22';

/** Returns the habit, logs and counts of one `createHabitRecords` definition. */
export function createHabitFixture(definition) {
  const {habits, habitLogs: logs} = createHabitRecords(TODAY, [definition]);
  const counts = Object.fromEntries(logs.map(({date, count}) => [date, count]));
  return {habit: habits[0], logs, counts};
}
