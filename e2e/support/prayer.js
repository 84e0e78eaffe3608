import {createPrayerMember} from '../../dev/seed/prayerMember.mjs';
import {NOW} from './habits';
import {signIn} from './signIn';

/** Signs `member` in on a new device at `NOW` and returns its page, on the Pray tab. */
export async function openPrayTab(openDevice, member) {
  const page = await openDevice({now: NOW});
  await signIn(page, member);
  await page.getByRole('tab', {name: 'Pray'}).tap();
  return page;
}

/** Creates a member who has the requests of `definitions` and other `records`, and opens the Pray tab. */
export async function openPrayerList(openDevice, definitions, records) {
  const member = await createPrayerMember(definitions, {now: NOW, records});
  return {member, page: await openPrayTab(openDevice, member)};
}

export function tapOption(page, name) {
  return page.getByRole('radio', {name, exact: true}).tap();
}
