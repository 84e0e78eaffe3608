import {
  createMapPerson,
  offsetPosition,
  readPresence,
  reserveTestPosition,
} from '../dev/seed/mapPresence.mjs';
import {createMember, expect, signIn, test} from './support';
import {tapButton} from './support/account';
import {denyLocation, openSampleMap, turnOnNearby} from './support/nearby';

async function openSetup(page) {
  const member = await createMember({profile: true});
  await signIn(page, member);
  await page.getByRole('tab', {name: 'More'}).tap();
  await page.getByTestId('more.nearby').tap();
  await tapButton(page, 'Set up Nearby');
  return member;
}

test('acceptance 12: a denied location prompt keeps the map off and creates no presence', async ({
  page,
}) => {
  await denyLocation(page);
  const member = await openSetup(page);

  await turnOnNearby(page);

  await expect(page.getByText('Nearby stays off')).toBeVisible();
  await tapButton(page, 'Keep Nearby off');
  await expect(page.getByText('Nearby is off')).toBeVisible();
  await expect(page.getByTestId('nearby.map')).toHaveCount(0);
  expect(await readPresence(member.uid)).toBeUndefined();
});

test('opting in shows the map and sends no raw position', async ({
  page,
  context,
}) => {
  const position = await reserveTestPosition();
  await createMapPerson({position: offsetPosition(position, {eastKm: -6})});
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(position);
  await openSetup(page);
  const requests = [];
  page.on('request', (request) =>
    requests.push(request.url(), request.postData()),
  );

  await turnOnNearby(page);

  await expect(page.getByRole('button', {name: 'Pin of Miriam'})).toBeVisible();
  expect(requests.join()).toContain('cellLat');
  expect(requests.join()).not.toContain(String(position.latitude).slice(0, 7));
  expect(requests.join()).not.toContain(String(position.longitude).slice(0, 9));
});

test('a shared pin leads to a profile card with Connect', async ({page}) => {
  await openSampleMap(page);

  await tapButton(page, 'Pin of 3 people');
  await page.getByRole('dialog').getByText('Esther Park').tap();

  await expect(page.getByTestId('profile.page')).toContainText('Esther Park');
  await expect(page.getByRole('button', {name: 'Connect'})).toBeEnabled();
});

test('church, group and area filter the list and the pins', async ({page}) => {
  await openSampleMap(page);

  await page.getByLabel('Search by church').fill('grace');
  await expect(page.getByText('3 people in this area')).toBeVisible();
  await page.getByRole('radio', {name: 'Tuesday Table'}).tap();
  await expect(page.getByText('1 person in this area')).toBeVisible();
  await expect(page.getByTestId('nearby.pin')).toHaveCount(1);

  await tapButton(page, 'Clear search');
  await page.getByRole('radio', {name: 'All people'}).tap();
  await expect(page.getByText('8 people in this area')).toBeVisible();
  await tapButton(page, 'Zoom out');
  await tapButton(page, 'Zoom out');
  await expect(page.getByText('9 people in this area')).toBeVisible();
});

test('a person blocked from their pin leaves the map', async ({page}) => {
  await openSampleMap(page);

  await tapButton(page, 'Pin of Naomi Adeyemi');
  await page.getByTestId('blockAction').tap();
  await tapButton(page.getByRole('dialog'), 'Block');
  await page.getByRole('button', {name: 'Unblock'}).waitFor();
  await page.getByTestId('profile.page.backButton').tap();

  await expect(page.getByText('7 people in this area')).toBeVisible();
});

test('turning Nearby off deletes the presence', async ({page}) => {
  const member = await openSampleMap(page);

  await tapButton(page, 'Nearby settings');
  await page.getByTestId('nearbySettings.off').tap();
  await tapButton(page, 'Turn off');

  await expect(page.getByText('Nearby is off')).toBeVisible();
  expect(await readPresence(member.uid)).toBeUndefined();
});
