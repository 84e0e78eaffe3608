import {createPush} from '../../../services/browser/push';
import {systemClock} from '../../../services/systemClock';

const NOTIFICATION = {
  id: 'reminder1',
  title: 'Title',
  body: 'Body',
  fireAt: 60_000,
};

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  window.Notification = jest.fn();
});
afterEach(() => jest.useRealTimers());

test('a due notification is displayed once', async () => {
  await createPush(systemClock).schedulePrayerReminder(NOTIFICATION);

  jest.advanceTimersByTime(180_000);

  expect(window.Notification.mock.calls).toEqual([
    ['Title', {body: 'Body', tag: 'reminder1'}],
  ]);
});

test('a cancelled notification is not displayed', async () => {
  const push = createPush(systemClock);
  await push.schedulePrayerReminder(NOTIFICATION);

  await push.cancelAll();
  jest.advanceTimersByTime(180_000);

  expect(window.Notification).not.toHaveBeenCalled();
});

test('a browser without the Notification API is unsupported', async () => {
  delete window.Notification;

  expect(await createPush(systemClock).getPermission()).toBe('unsupported');
});
