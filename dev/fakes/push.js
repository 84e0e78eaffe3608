import {createBufferedEmitter} from '../../logic/events/bufferedEmitter';
import {createEmitter} from '../../logic/events/emitter';

/**
 * Returns a PushService that records its `calls` and displays nothing.
 * `promptResult` is the member's answer to the permission prompt, and
 * `launchNotification` the notification whose tap started the app.
 */
export function createFakePush({
  initialPermission = 'granted',
  promptResult = 'granted',
  launchNotification,
} = {}) {
  const calls = [];
  const pending = new Map();
  const messages = createEmitter();
  const presses = createBufferedEmitter();
  let permission = initialPermission;
  if (launchNotification) {
    presses.emit(launchNotification);
  }

  return {
    firesWhenClosed: true,
    repeatingSlotCount: 1,
    getPermission: async () => permission,
    async register() {
      calls.push({method: 'register'});
      permission = promptResult;
      return permission;
    },
    async openSettings() {
      calls.push({method: 'openSettings'});
    },
    async schedulePrayerReminder(notification) {
      calls.push({method: 'schedulePrayerReminder', notification});
      pending.set(notification.id, notification);
    },
    async displayNotification(notification) {
      calls.push({method: 'displayNotification', notification});
      messages.emit(notification);
    },
    listPending: async () =>
      [...pending.values()].sort(
        (first, second) => first.fireAt - second.fireAt,
      ),
    async cancelPending(id) {
      calls.push({method: 'cancelPending', id});
      pending.delete(id);
    },
    async cancelAll() {
      calls.push({method: 'cancelAll'});
      pending.clear();
    },
    onMessage: messages.subscribe,
    onPress: presses.subscribe,

    calls,
    deliverDueNotifications(now) {
      for (const notification of [...pending.values()].filter(
        ({fireAt}) => fireAt <= now,
      )) {
        if (!notification.repeatsDaily) {
          pending.delete(notification.id);
        }
        messages.emit(notification);
      }
    },
    pressNotification: presses.emit,
    setPermission(value) {
      permission = value;
    },
  };
}
