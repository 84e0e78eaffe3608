import {createHabitRecords} from '../../dev/seed/habitRecords.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {TODAY} from './habits';
import {renderApp} from './renderApp';

/** Launches the app for a new member who has the habits of `definitions`. Returns the services. */
export async function renderHabits(
  definitions,
  {user, today = TODAY, ...options} = {},
) {
  const member = await createMember({
    user: {createdAt: 1, ...user},
    records: createHabitRecords(today, definitions),
  });
  return renderApp({member, ...options});
}
