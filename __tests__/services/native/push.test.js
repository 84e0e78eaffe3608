import {readFileSync} from 'node:fs';

import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';

import {createFakeClock} from '../../../dev/fakes/clock';
import {createPush} from '../../../services/native/push';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const clock = createFakeClock();
const NOTIFICATION = {
  id: 'devotional',
  kind: 'morning',
  title: 'Mom & Dad <b>',
  body: 'Body',
  path: 'devotional',
  fireAt: Date.parse('2027-01-23T13:00Z'),
  repeatsDaily: true,
};

/** Returns the service, with the arguments that the library received. */
async function scheduleNotification(overrides) {
  const push = createPush(clock);
  await push.schedulePrayerReminder({...NOTIFICATION, ...overrides});
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return {push, notification, trigger};
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test('a daily notification is a repeating, inexact alarm', async () => {
  const {trigger} = await scheduleNotification();

  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: NOTIFICATION.fireAt,
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('a fireAt that elapsed during the rebuild becomes a future timestamp', async () => {
  const {trigger} = await scheduleNotification({fireAt: clock.getNow() - 1});

  expect(trigger.timestamp).toBeGreaterThan(clock.getNow());
});

test.each([
  ['android', 'Mom &amp; Dad &lt;b>'],
  ['ios', 'Mom & Dad <b>'],
])('on %s the title is passed as %s', async (platform, expectedTitle) => {
  const property = jest.replaceProperty(Platform, 'OS', platform);
  const {notification} = await scheduleNotification();
  property.restore();

  expect(notification.title).toBe(expectedTitle);
});

test('listPending returns what was scheduled', async () => {
  const {push, notification, trigger} = await scheduleNotification();
  notifee.getTriggerNotifications.mockResolvedValue([{notification, trigger}]);

  expect(await push.listPending()).toEqual([NOTIFICATION]);
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('register maps %s to %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await createPush(clock).register()).toBe(expected);
});

test('onPress receives the notification that started the app', async () => {
  const {push, notification} = await scheduleNotification();
  notifee.getInitialNotification.mockResolvedValue({notification});

  expect(await new Promise(push.onPress)).toEqual(NOTIFICATION);
});

test('onPress receives a background press that preceded the subscription', async () => {
  const {push, notification} = await scheduleNotification();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({type: EventType.PRESS, detail: {notification}});

  expect(await new Promise(push.onPress)).toEqual(NOTIFICATION);
});

test('onMessage receives a foreground delivery', async () => {
  const {push, notification} = await scheduleNotification();
  const message = new Promise(push.onMessage);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await handleEvent({type: EventType.DELIVERED, detail: {notification}});

  expect(await message).toEqual(NOTIFICATION);
});

test.each(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'])(
  'the Android manifest declares %s',
  (permission) => {
    expect(
      readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8'),
    ).toContain(
      `<uses-permission android:name="android.permission.${permission}"/>`,
    );
  },
);

test('a displayed notification reaches onMessage once', async () => {
  const push = createPush(clock);
  const listener = jest.fn();
  push.onMessage(listener);
  const item = {id: 'item', kind: 'inbox', title: 'Title', body: 'Body'};

  await push.displayNotification(item);
  const [notification] = notifee.displayNotification.mock.lastCall;
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  await handleEvent({type: EventType.DELIVERED, detail: {notification}});

  expect(listener.mock.calls).toEqual([[item]]);
});
