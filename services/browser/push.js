import {createBufferedEmitter} from '../../logic/events/bufferedEmitter';
import {createEmitter} from '../../logic/events/emitter';

const POLL_INTERVAL_MS = 15 * 1000;
const PERMISSIONS = {
  default: 'undetermined',
  granted: 'granted',
  denied: 'denied',
};

// Mobile Chrome defines Notification, but its constructor throws.
function isSupported() {
  return 'Notification' in window && !navigator.userAgentData?.mobile;
}

/** Returns the PushService of a browser, which fires only while the page is open. */
export function createPush(clock) {
  const pending = new Map();
  const displayed = new Map();
  const messages = createEmitter();
  const presses = createBufferedEmitter();

  // The rebuild that follows each message schedules a daily notification again.
  function displayNotification(notification) {
    const {id, title, body} = notification;
    pending.delete(id);
    const systemNotification = new window.Notification(title, {body, tag: id});
    systemNotification.onclick = () => {
      window.focus();
      systemNotification.close();
      presses.emit(notification);
    };
    displayed.set(id, systemNotification);
    messages.emit(notification);
  }

  // Unlike one timeout each, polling stays correct after the computer sleeps.
  setInterval(() => {
    [...pending.values()]
      .filter(({fireAt}) => fireAt <= clock.getNow())
      .forEach(displayNotification);
  }, POLL_INTERVAL_MS);

  return {
    firesWhenClosed: false,
    repeatingSlotCount: 1,
    getPermission: async () =>
      isSupported()
        ? PERMISSIONS[window.Notification.permission]
        : 'unsupported',
    register: async () =>
      PERMISSIONS[await window.Notification.requestPermission()],
    // A page cannot open the browser's settings.
    openSettings: null,
    schedulePrayerReminder: async (notification) => {
      pending.set(notification.id, notification);
    },
    displayNotification: async (notification) =>
      displayNotification(notification),
    listPending: async () => [...pending.values()],
    cancelPending: async (id) => {
      pending.delete(id);
    },
    async cancelAll() {
      pending.clear();
      displayed.forEach((systemNotification) => systemNotification.close());
      displayed.clear();
    },
    onMessage: messages.subscribe,
    onPress: presses.subscribe,
  };
}
