import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeLocation} from '../../dev/fakes/location';
import {
  createMapPerson,
  offsetPosition,
  readPresence,
  reserveTestPosition,
  writePresence,
} from '../../dev/seed/mapPresence.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {fillField, pressButton} from '../support/accountActions';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';

async function openNearby({path = 'nearby', position, ...overrides} = {}) {
  const member = await createMember({profile: true});
  if (position) {
    await writePresence({userId: member.uid, position});
  }
  return {
    member,
    services: await renderApp({
      member,
      path,
      services: createTestServices(overrides),
    }),
  };
}

test('neither the map nor the location is used before opt-in', async () => {
  const RegionMap = jest.fn();
  const location = {readCell: jest.fn()};
  await openNearby({RegionMap, location});

  await pressButton('Set up Nearby');
  await pressButton('Turn on Nearby');

  expect(
    await screen.findByText(/only for people who are 18/),
  ).toBeOnTheScreen();
  expect(RegionMap).not.toHaveBeenCalled();
  expect(location.readCell).not.toHaveBeenCalled();
});

test('an unavailable location is explained and keeps the typed church', async () => {
  await openNearby({path: 'nearby/settings'});

  await fillField('Church (optional)', 'Grace Chapel');
  fireEvent.press(screen.getByRole('checkbox', {name: 'I am 18 or over'}));
  await pressButton('Turn on Nearby');

  expect(
    await screen.findByText(/could not find your location/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Grace Chapel')).toBeOnTheScreen();
});

test('editing the church from another location leaves the pin in its cell', async () => {
  const position = await reserveTestPosition();
  const location = createFakeLocation({
    position: offsetPosition(position, {northKm: 80}),
  });
  const {member} = await openNearby({
    path: 'nearby/settings',
    position,
    location,
  });
  const {cellLat} = await act(() => readPresence(member.uid));

  await fillField('Church (optional)', 'Grace Chapel');
  await pressButton('Save');
  await screen.findByText('No one here yet.');

  expect(await act(() => readPresence(member.uid))).toMatchObject({
    cellLat,
    churchName: 'Grace Chapel',
  });
});

test('without a map, a wider area lists more people', async () => {
  const position = await reserveTestPosition();
  await createMapPerson({position: offsetPosition(position, {northKm: 22})});
  await openNearby({position});
  await screen.findByText('No one here yet.');

  fireEvent.press(screen.getByText('60 km'));

  expect(await screen.findByText('Miriam')).toBeOnTheScreen();
});

test('Nearby says when it is offline', async () => {
  const {services} = await openNearby();
  await screen.findByText('Set up Nearby');

  act(() => services.network.setIsOnline(false));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
