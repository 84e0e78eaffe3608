import {getDayPeriod, getFirstName} from '../../../logic/today/greeting';

test.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:00', 'evening'],
])('%s is in the %s', (time, expectedPeriod) => {
  expect(getDayPeriod(time)).toBe(expectedPeriod);
});

test('getFirstName returns the first word of a name', () => {
  expect(getFirstName(' Ana  María Ruiz')).toBe('Ana');
});

test.each([
  ['Pastor Mike Okafor', 'Pastor Mike'],
  ['Rev. Dr. Ana Ruiz', 'Rev. Dr. Ana'],
  ['Bishop', 'Bishop'],
])('getFirstName keeps the honorific of "%s"', (displayName, expectedName) => {
  expect(getFirstName(displayName)).toBe(expectedName);
});
