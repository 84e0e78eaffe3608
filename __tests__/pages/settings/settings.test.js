import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {openLocalStore} from '../../../data/sync/localStore';
import {createMember} from '../../../dev/seed/members.mjs';
import {
  expectServerUser,
  fillField,
  pressButton,
} from '../../support/accountActions';
import {HABIT_FIELDS} from '../../support/records';
import {renderApp} from '../../support/renderApp';
import {createTestServices} from '../../support/services';

/** `localRecords` lists the `[collection, id, fields]` that only the device has. */
async function renderSettings({user, localRecords = []} = {}) {
  const member = await createMember({user});
  const services = createTestServices();
  const store = await openLocalStore({
    storage: services.openStorage(`account-${member.uid}`),
    clock: services.clock,
  });
  for (const [collection, id, fields] of localRecords) {
    await store.saveRecord(collection, id, fields);
  }
  await renderApp({member, services, path: 'settings'});
  await screen.findByTestId('settings.page');
  return services;
}

test('Settings shows an edited name', async () => {
  await renderSettings();
  await pressButton(/Name/);

  await fillField('Name', 'Ana María');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {name: /Ana María/}),
  ).toBeOnTheScreen();
});

test.each([
  ['Hide completed', 'hidesCompleted'],
  ['Hide streak numbers', 'hidesStreaks'],
])('the switch "%s" saves %s', async (title, field) => {
  const services = await renderSettings();

  await userEvent.press(await screen.findByText(title));

  await expectServerUser(services, {[field]: true});
});

test('a picked reminder time is saved', async () => {
  const services = await renderSettings();

  fireEvent(await screen.findByTestId('reminderTime'), 'change', '05:45');

  await expectServerUser(services, {morningReminderTime: '05:45'});
});

test('"Follow this phone" replaces a picked time zone', async () => {
  const services = await renderSettings({
    user: {timeZone: 'Asia/Tokyo', isTimeZoneAutomatic: false},
  });
  await pressButton(/Tokyo/);

  await userEvent.press(await screen.findByText('Follow this phone'));

  await expectServerUser(services, {
    timeZone: 'America/Chicago',
    isTimeZoneAutomatic: true,
  });
});

test('the sync page names each change that the rules refuse', async () => {
  await renderSettings({
    localRecords: [
      ['habits', 'habit1', {...HABIT_FIELDS, targetPerDay: 99}],
      [
        'habitLogs',
        'habit1_2027-01-21',
        {habitId: 'habit1', date: '2027-01-21', count: -1},
      ],
    ],
  });

  await pressButton(/2 changes could not sync/);

  expect(
    await screen.findByText('Your habit “Morning prayer”'),
  ).toBeOnTheScreen();
  expect(
    await screen.findByText('Your check-off of “Morning prayer” on January 21'),
  ).toBeOnTheScreen();
});

test('sign-out warns of a draft', async () => {
  await renderSettings({
    localRecords: [['drafts', 'draft1', {text: 'Unfinished'}]],
  });

  await pressButton('Sign out');

  expect(await screen.findByText(/1 unfinished draft/)).toBeOnTheScreen();
});
