import {writeRecords} from '../../dev/seed/documents.mjs';
import {createPrayerRecords} from '../../dev/seed/prayerRecords.mjs';
import {NOW} from './habits';

export const REQUEST_TITLE = 'Surgery on Monday morning';

/** Gives `member` the prayer request `request1`. */
export function addPrayerRequest({uid}) {
  const definition = {title: REQUEST_TITLE, requestedForName: 'Aunt R.'};
  return writeRecords(
    uid,
    createPrayerRecords({userId: uid, now: NOW}, [definition]),
  );
}

/** Sets the options of `createFakePush` for each later launch. */
export function configurePush(page, options) {
  return page.addInitScript((fakePushOptions) => {
    window.fakePushOptions = fakePushOptions;
  }, options);
}

export function listPending(page) {
  return page.evaluate(() => window.fakePush.listPending());
}

export async function getNextNotification(page, kind) {
  return (await listPending(page)).find(
    (notification) => notification.kind === kind,
  );
}
