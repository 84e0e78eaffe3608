import {
  adminFirestore,
  captureScreen,
  createMember,
  goOffline,
  signIn,
  test,
} from '../support';
import {tapButton} from '../support/account';
import {describeEachWidth} from '../support/describeEachWidth';
import {denyLocation, openSampleMap, turnOnNearby} from '../support/nearby';

async function captureState(page, text, name) {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, `nearby/${name}`);
}

describeEachWidth('nearby', (captureWhenVisible) => {
  test('map and settings', async ({page}) => {
    await openSampleMap(page);
    await captureWhenVisible(page, '8 people in this area', 'map');
    await tapButton(page, 'Nearby settings');
    await captureWhenVisible(page, 'Who can see you', 'settings');
  });
});

test('opt-in', async ({page}) => {
  await denyLocation(page);
  await signIn(page, await createMember({profile: true}));
  await page.goto('/nearby');
  await captureState(page, 'Nearby is off', 'introduction');
  await tapButton(page, 'Set up Nearby');
  await captureState(page, 'Who can see you', 'setup');
  await turnOnNearby(page);
  await captureState(page, 'Nearby stays off', 'denied');
});

test('states of the map', async ({page}) => {
  const member = await openSampleMap(page);
  await tapButton(page, 'Pin of 3 people');
  await captureState(page, '3 people in this area', 'shared-pin');
  await page.getByTestId('nearby.pinSheet.closeButton').tap();
  await tapButton(page, 'Show only the list');
  await captureState(page, 'Clara Jensen', 'list');
  await tapButton(page, 'Show the map');
  await page.getByLabel('Search by church').fill('Bethel');
  await captureState(page, 'No one matches here', 'no-match');
  await adminFirestore
    .doc(`users/${member.uid}/rateLimits/listNearbyPeople`)
    .update({count: Number.MAX_SAFE_INTEGER});
  await tapButton(page, 'Zoom out');
  await captureState(page, 'many times', 'rate-limited');
  await goOffline(page);
  await captureState(page, 'Nearby needs a connection', 'offline');
});
