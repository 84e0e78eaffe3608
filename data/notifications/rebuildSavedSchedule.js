import {openSavedAccount} from '../session/savedAccount';
import {rebuildSchedule} from './rebuildSchedule';

/** Rebuilds the signed-in account's schedule without a network request or a React tree. */
export async function rebuildSavedSchedule(services) {
  const account = await openSavedAccount(services);
  if (account) {
    await rebuildSchedule({services, ...account});
  }
}
