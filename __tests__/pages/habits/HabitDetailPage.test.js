import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeClock} from '../../../dev/fakes/clock';
import {pressButton} from '../../support/accountActions';
import {renderHabits} from '../../support/renderHabits';
import {createTestServices} from '../../support/services';

function renderDetail(definition, options) {
  return renderHabits([definition], {path: 'habits/habit1', ...options});
}

test('two missed days show a streak of 0 with a kind message', async () => {
  await renderDetail({pattern: 'DDDDDDxx?'});

  expect(await screen.findByText(/Begin again whenever/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Longest, 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day streak, 0')).toBeOnTheScreen();
});

test('filling in a past day revives the streak', async () => {
  await renderDetail({pattern: 'DDDDDDxx?'});

  await pressButton('Thursday, January 21, not done');

  expect(await screen.findByLabelText('Day streak, 8')).toBeOnTheScreen();
  expect(screen.getByText(/^Wednesday was a grace day/)).toBeOnTheScreen();
});

test('a past day of a counter is stepped in a sheet', async () => {
  await renderDetail({targetPerDay: 3, pattern: '2?'});

  await pressButton('Thursday, January 21, not done, 2 of 3');
  await pressButton('Increase Times done');

  expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
});

test('hidesStreaks removes the streak numbers from the detail and from Today', async () => {
  await renderDetail({pattern: 'DDxD'}, {user: {hidesStreaks: true}});

  await screen.findByText(/was a grace day/);

  expect(
    screen.queryByText(/streak|Longest/, {includeHiddenElements: true}),
  ).toBeNull();
});

test('the heading shows the reminder time', async () => {
  await renderDetail({reminderTime: '06:30'});

  expect(
    await screen.findByText(/^Every day · 6:30\sAM · Time with God$/),
  ).toBeOnTheScreen();
});

test('October 2026 in Berlin has one 25th, and its 31st is a Saturday', async () => {
  const services = createTestServices({
    clock: createFakeClock('2026-10-31T00:30:00+01:00'),
  });
  services.locale.getTimeZone = () => 'Europe/Berlin';

  await renderDetail({}, {today: '2026-10-31', services});

  expect(await screen.findAllByLabelText(/October 25/)).toHaveLength(1);
  expect(
    screen.getByLabelText(/^Saturday, October 31, today/),
  ).toBeOnTheScreen();
});

test('a paused habit resumes from its main button', async () => {
  await renderDetail({});
  await pressButton('More options');
  fireEvent.press(await screen.findByText('Pause'));

  await pressButton('Resume habit');

  expect(await screen.findByText('Mark today done')).toBeOnTheScreen();
});

test('a deleted habit is restored from Recently deleted', async () => {
  await renderDetail({});
  await pressButton('More options');
  await pressButton('Delete');
  await pressButton('Delete habit');
  await screen.findByText('Add your first habit');
  fireEvent.press(screen.getByRole('tab', {name: 'More'}));
  fireEvent.press(await screen.findByText('Habits'));

  await pressButton('Restore Morning prayer');

  expect(await screen.findByText('Time with God')).toBeOnTheScreen();
});

test('a link to a missing habit shows that it is unavailable', async () => {
  await renderHabits([], {path: 'habits/missing'});

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});
