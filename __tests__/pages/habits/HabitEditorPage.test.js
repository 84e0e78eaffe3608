import {fireEvent, screen} from '@testing-library/react-native';

import {fillField, pressButton} from '../../support/accountActions';
import {renderHabits} from '../../support/renderHabits';
import {createTestServices} from '../../support/services';

async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', {name}));
}

test('route params prefill the name and discipline', async () => {
  await renderHabits([], {path: 'habits/edit?name=Sing&discipline=worship'});

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sing');
  expect(screen.getByRole('radio', {name: 'Worship'})).toBeChecked();
});

test('each invalid field shows its error', async () => {
  await renderHabits([], {path: 'habits/edit'});
  await selectOption('Choose days');

  await pressButton('Add habit');

  expect(await screen.findByText('Give your habit a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

test('a suggestion with chosen days appears in the list under an own life area', async () => {
  await renderHabits([], {path: 'habits'});
  await pressButton('Add a habit');
  await selectOption('Give thanks');
  await selectOption('Another area');
  await fillField('Name of the life area', 'Choir');
  await selectOption('Choose days');
  fireEvent.press(screen.getByRole('checkbox', {name: 'Wednesday'}));

  await pressButton('Add habit');

  expect(await screen.findByRole('heading', {name: 'Choir'})).toBeOnTheScreen();
  expect(screen.getByText('Give thanks')).toBeOnTheScreen();
  expect(screen.getByText('Wednesday')).toBeOnTheScreen();
});

test('a raised target shows on the detail page after saving', async () => {
  await renderHabits([{pattern: 'DDDDD?'}], {path: 'habits/habit1'});
  await pressButton('Edit habit');
  await pressButton('Increase Times a day');
  await pressButton('Increase Times a day');

  await pressButton('Save');

  expect(await screen.findByText('0 of 3')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Day streak, 5')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the form', async () => {
  const services = createTestServices();
  await renderHabits([], {path: 'habits/edit?name=Sing', services});
  await screen.findByLabelText('Name');
  const storage = services.openStorage(
    `account-${services.backend.auth.currentUser.uid}`,
  );
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await pressButton('Add habit');

  expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sing');
});

test('closing with typed text asks before discarding it', async () => {
  await renderHabits([], {path: 'habits/edit'});
  await fillField('Name', 'Sing');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
