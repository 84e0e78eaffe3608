import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {rebuildSavedSchedule} from '../../../data/notifications/rebuildSavedSchedule';
import {runBackgroundFetch} from '../../../data/notifications/runBackgroundFetch';
import {createFakePush} from '../../../dev/fakes/push';
import {createHabitRecords} from '../../../dev/seed/habitRecords.mjs';
import {createMember} from '../../../dev/seed/members.mjs';
import {createReminders} from '../../../dev/seed/reminderRecords.mjs';
import {pressButton} from '../../support/accountActions';
import {setAppState, trackAppStateListeners} from '../../support/appState';
import {TODAY} from '../../support/habits';
import {renderApp} from '../../support/renderApp';
import {createTestServices} from '../../support/services';

const RECORDS = {
  ...createHabitRecords(TODAY, [{reminderTime: '08:00'}]),
  reminders: createReminders([{repeat: 'daily', dueAt: '2027-01-01T07:00'}]),
};

beforeAll(() => trackAppStateListeners());

async function launchApp({user, path, ...pushOptions} = {}) {
  return renderApp({
    member: await createMember({user, records: RECORDS}),
    services: createTestServices({push: createFakePush(pushOptions)}),
    path,
  });
}

/** Waits until the first pending notification of `kind` fires at `expectedTime`; undefined means none. */
function expectNextTime(push, kind, expectedTime) {
  return waitFor(async () => {
    const next = (await push.listPending()).find(
      (notification) => notification.kind === kind,
    );
    expect(next?.fireAt).toBe(expectedTime && Date.parse(expectedTime));
  });
}

async function openMorningTimeStep(promptResult) {
  const services = await launchApp({
    user: {onboardedAt: null},
    initialPermission: 'undetermined',
    promptResult,
  });
  await pressButton('Continue');
  await screen.findByText(/your phone will ask/);
  return services;
}

test('checking off a habit cancels its notification for today', async () => {
  const {push} = await launchApp();
  await expectNextTime(push, 'habit', '2027-01-22T08:00-06:00');

  await userEvent.press(
    await screen.findByRole('checkbox', {name: 'Morning prayer'}),
  );

  await expectNextTime(push, 'habit', '2027-01-23T08:00-06:00');
});

test('after a flight from Chicago to Paris, a daily reminder fires at 07:00 in Paris', async () => {
  const {locale, push} = await launchApp();
  await expectNextTime(push, 'reminder', '2027-01-23T07:00-06:00');

  locale.getTimeZone = () => 'Europe/Paris';
  await setAppState('active');

  await expectNextTime(push, 'reminder', '2027-01-23T07:00+01:00');
  await expectNextTime(push, 'morning', '2027-01-23T07:00+01:00');
});

test('a time zone change while the app is closed moves the morning reminder', async () => {
  const services = await launchApp();
  await expectNextTime(services.push, 'morning', '2027-01-23T07:00-06:00');
  await act(async () => screen.unmount());

  services.locale.getTimeZone = () => 'Europe/Paris';
  await rebuildSavedSchedule(services);

  await expectNextTime(services.push, 'morning', '2027-01-23T07:00+01:00');
});

test('a background fetch refills the schedule three weeks after the app closed', async () => {
  const services = await launchApp();
  await expectNextTime(services.push, 'reminder', '2027-01-23T07:00-06:00');
  await act(async () => screen.unmount());

  services.clock.setTime('2027-02-12T12:00-06:00');
  services.push.deliverDueNotifications(services.clock.getNow());
  await runBackgroundFetch(services);

  expect(await services.push.listPending()).toHaveLength(60);
  await expectNextTime(services.push, 'reminder', '2027-02-13T07:00-06:00');
  expect(await services.push.listPending()).toContainEqual(
    expect.objectContaining({kind: 'morning', repeatsDaily: true}),
  );
});

test('a tap that starts the app opens its screen above Today', async () => {
  await launchApp({launchNotification: {path: 'habits/habit1'}});
  await screen.findByTestId('habitDetail.streak');

  await pressButton('Back');

  expect(await screen.findByTestId('today.page')).toBeOnTheScreen();
});

test('turning off a kind in Settings cancels its notifications', async () => {
  const {push} = await launchApp({path: 'settings'});
  await expectNextTime(push, 'reminder', '2027-01-23T07:00-06:00');

  fireEvent(
    await screen.findByTestId('settings.notifiesReminders'),
    'valueChange',
    false,
  );

  await expectNextTime(push, 'reminder', undefined);
});

test('permission granted in the system settings schedules on return', async () => {
  const {push} = await launchApp({
    path: 'settings',
    initialPermission: 'denied',
  });
  await pressButton('Open Settings');

  push.setPermission('granted');
  await setAppState('active');

  await expectNextTime(push, 'morning', '2027-01-23T07:00-06:00');
});

test('Today asks for permission on a device that skipped onboarding', async () => {
  const {push} = await launchApp({initialPermission: 'undetermined'});

  await pressButton('Allow notifications');

  await expectNextTime(push, 'morning', '2027-01-23T07:00-06:00');
});

test('onboarding asks for permission when the morning time is confirmed', async () => {
  const {push} = await openMorningTimeStep('granted');
  expect(push.calls).not.toContainEqual({method: 'register'});

  await pressButton('Continue');
  fireEvent.press(await screen.findByRole('button', {name: 'Skip for now'}));

  await expectNextTime(push, 'morning', '2027-01-23T07:00-06:00');
});

test('onboarding explains a refusal and then continues', async () => {
  await openMorningTimeStep('denied');

  await pressButton('Continue');
  await screen.findByTestId('permissionNotice.denied');
  await pressButton('Continue');

  expect(await screen.findByText('Find your Theme')).toBeOnTheScreen();
});
