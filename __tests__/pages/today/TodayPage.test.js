import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeClock} from '../../../dev/fakes/clock';
import {setAppState, trackAppStateListeners} from '../../support/appState';
import {renderHabits} from '../../support/renderHabits';
import {createTestServices} from '../../support/services';

function findCheckbox(state) {
  return screen.findByRole('checkbox', {name: 'Morning prayer', ...state});
}

beforeAll(() => trackAppStateListeners());

test('pressing a checked habit undoes its check-off', async () => {
  await renderHabits([{pattern: 'DDD'}]);

  fireEvent.press(await findCheckbox({checked: true}));

  expect(await screen.findByText('Habits · 0 of 1')).toBeOnTheScreen();
  expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
});

test('a counter steps back', async () => {
  await renderHabits([{targetPerDay: 3, pattern: '2'}]);

  fireEvent.press(
    await screen.findByLabelText('Take one back from Morning prayer'),
  );

  expect(await screen.findByText('1/3')).toBeOnTheScreen();
});

test('with hidesCompleted, Undo brings back a row that a check-off hid', async () => {
  await renderHabits([{}], {user: {hidesCompleted: true}});
  fireEvent.press(await findCheckbox());
  await screen.findByText('Habits done for today');
  expect(screen.queryByRole('checkbox')).toBeNull();

  fireEvent.press(await screen.findByText('Undo'));

  expect(await findCheckbox()).not.toBeChecked();
});

test('unscheduled, paused and archived habits leave nothing scheduled', async () => {
  await renderHabits([
    {days: [0]},
    {pauseHistory: {'2027-01-22': true}},
    {archived: true},
  ]);

  expect(await screen.findByText('Nothing scheduled today')).toBeOnTheScreen();
});

test('a habit done on January 11 in London is still done that evening in Los Angeles', async () => {
  const services = createTestServices({
    clock: createFakeClock('2027-01-11T07:30:00Z'),
  });
  services.locale.getTimeZone = () => 'Europe/London';
  await renderHabits([{pattern: 'DDD?'}], {today: '2027-01-11', services});
  fireEvent.press(await findCheckbox());
  await findCheckbox({checked: true});

  services.clock.setTime('2027-01-11T20:00:00-08:00');
  services.locale.getTimeZone = () => 'America/Los_Angeles';
  await setAppState('active');

  expect(await screen.findByText('Good evening, Ana')).toBeOnTheScreen();
  expect(screen.getByText('Monday, January 11')).toBeOnTheScreen();
  expect(await findCheckbox()).toBeChecked();
  expect(await screen.findByText('4-day streak')).toBeOnTheScreen();
});

test('the greeting omits a name that would be cut off', async () => {
  await renderHabits([], {user: {displayName: 'Oluwatimilehinayo'}});

  expect(
    await screen.findByRole('heading', {name: /^(Welcome|Good morning)$/}),
  ).toBeOnTheScreen();
});
