import {expect} from '@playwright/test';

/** Runs in the page. Resolves every value of the signed-in account's AsyncStorage database. */
async function readAccountValues() {
  const awaitRequest = (request) =>
    new Promise((resolve) => {
      request.onsuccess = () => resolve(request.result);
    });
  const databases = await window.indexedDB.databases();
  const {name} = databases.find((entry) => entry.name.startsWith('account-'));
  const database = await awaitRequest(window.indexedDB.open(name));
  const values = await awaitRequest(
    database.transaction('entries').objectStore('entries').getAll(),
  );
  database.close();
  return values.join('\n');
}

/** Waits for a save that the interface does not confirm, before a test restarts the app. */
export function waitForStoredText(page, text) {
  return expect.poll(() => page.evaluate(readAccountValues)).toContain(text);
}
