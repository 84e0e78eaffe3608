import {getCellCenter} from '@streamside/functions/domain/mapGrid';
import {mapPresenceSchema} from '@streamside/functions/domain/nearby';

import {
  createPresenceFields,
  offsetPosition,
} from '../../../dev/seed/mapPresence.mjs';
import {groupIntoPins} from '../../../logic/nearby/pins';
import {
  describeLocation,
  isLocationRequired,
} from '../../../logic/nearby/presence';

const presence = createPresenceFields();
const ownPosition = getCellCenter(presence);

test.each([
  {isAge18OrOver: false},
  {cellLat: 39.10312},
  {cellLng: -1},
  {cellLng: 7999},
  {visibility: 'off'},
  {churchName: 'a'.repeat(61)},
  {precision: 'city', cellLat: 400, cellLng: 1, cityName: ' '},
])('mapPresenceSchema rejects %j', (changes) => {
  expect(mapPresenceSchema.safeParse({...presence, ...changes}).success).toBe(
    false,
  );
});

test('mapPresenceSchema drops coordinates and an unused city name', () => {
  expect(
    mapPresenceSchema.parse({...presence, ...ownPosition, cityName: 'Olathe'}),
  ).toEqual(presence);
});

test.each([
  [null, 'city', true],
  [{precision: 'city'}, 'approximate', true],
  [{precision: 'approximate'}, 'city', false],
  [{precision: 'city'}, 'city', false],
])('isLocationRequired(%j, %s) is %s', (savedPresence, precision, expected) => {
  expect(isLocationRequired(savedPresence, precision)).toBe(expected);
});

test.each([
  [{eastKm: 0}, 'In your area'],
  [{eastKm: 11}, 'About 10 km'],
  [{eastKm: 11, cityName: 'Olathe'}, 'Olathe'],
])('describeLocation of %j is "%s"', (person, expected) => {
  expect(
    describeLocation(
      {...person, ...offsetPosition(ownPosition, person)},
      presence,
    ),
  ).toBe(expected);
});

test.each([
  ['people in one cell share a pin', [10, 10, 15], 1, [0, 2, 1]],
  ['cells whose pins would overlap share one', [10, 10, 15], 6, [0, 3]],
  ['people in the member’s cell share the member’s pin', [0, 10], 1, [1, 1]],
])('%s', (_description, offsetsKm, minDistanceKm, expectedCounts) => {
  const people = offsetsKm.map((eastKm) =>
    offsetPosition(ownPosition, {eastKm}),
  );

  const pins = groupIntoPins({people, ownPosition, minDistanceKm});

  expect(pins.map((pin) => pin.people.length)).toEqual(expectedCounts);
});
