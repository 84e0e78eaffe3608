import {
  adminFirestore,
  createFeatureCapture,
  createMember,
  goOffline,
  signIn,
  test,
} from '../support';
import {tapButton} from '../support/account';
import {denyLocation, openSampleMap, turnOnNearby} from '../support/nearby';

const captureWhenVisible = createFeatureCapture('nearby');

test('map and settings', async ({page}) => {
  await openSampleMap(page);
  await captureWhenVisible(page, '8 people in this area', 'map');
  await tapButton(page, 'Nearby settings');
  await captureWhenVisible(page, 'Who can see you', 'settings');
  await page.getByTestId('nearbySettings.off').tap();
  await captureWhenVisible(page, 'Turn off Nearby?', 'turn-off');
});

test('opt-in', async ({page}) => {
  await denyLocation(page);
  await signIn(page, await createMember({profile: true}));
  await page.goto('/nearby');
  await captureWhenVisible(page, 'Nearby is off', 'introduction');
  await tapButton(page, 'Set up Nearby');
  await captureWhenVisible(page, 'Who can see you', 'setup');
  await turnOnNearby(page);
  await captureWhenVisible(page, 'Nearby stays off', 'denied');
});

test('states of the map', async ({page}) => {
  const member = await openSampleMap(page);
  await tapButton(page, 'Pin of 3 people');
  await captureWhenVisible(page, '3 people in this area', 'shared-pin');
  await page.getByTestId('nearby.pinSheet.closeButton').tap();
  await tapButton(page, 'Show only the list');
  await captureWhenVisible(page, 'Clara Jensen', 'list');
  await tapButton(page, 'Show the map');
  await page.getByLabel('Search by church').fill('Bethel');
  await captureWhenVisible(page, 'No one matches here', 'no-match');
  await adminFirestore
    .doc(`users/${member.uid}/rateLimits/listNearbyPeople`)
    .update({count: Number.MAX_SAFE_INTEGER});
  await tapButton(page, 'Zoom out');
  await captureWhenVisible(page, 'many times', 'rate-limited');
  await goOffline(page);
  await captureWhenVisible(page, 'Nearby needs a connection', 'offline');
});
