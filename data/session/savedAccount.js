import {getAccountStore} from './accountStore';
import {ACCOUNT_KEY} from './sessionManager';

/** Resolves `{userId, store}` of the device's signed-in account, or null. Needs no React tree. */
export async function openSavedAccount(services) {
  const account = JSON.parse(
    await services.openStorage('device').getItem(ACCOUNT_KEY),
  );
  if (!account) {
    return null;
  }
  const {userId} = account;
  return {userId, store: await getAccountStore(services, userId)};
}
