import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';

import {createBufferedEmitter} from '../../logic/events/bufferedEmitter';
import {createEmitter} from '../../logic/events/emitter';
import {translate} from '../../logic/localization/translate';
import {LIGHT_COLORS} from '../../styles/colors';

/** On iOS the library expands a repeating trigger into this many pending notifications. */
const IOS_REPEATING_SLOT_COUNT = 32;
/** The library rejects a timestamp that has passed by the time of the call. */
const MIN_DELAY_MS = 2000;

function parsePermission({authorizationStatus}) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

/** On Android the library parses a title and a body as HTML. */
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** Creates the Android channel of `notification`, and resolves the library's form of it. */
async function prepareNotification(notification) {
  const {id, kind, title, body} = notification;
  await notifee.createChannel({
    id: kind,
    name: translate(`notifications.${kind}.channel`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {json: JSON.stringify(notification)},
    android: {
      channelId: kind,
      smallIcon: 'notification_icon',
      color: LIGHT_COLORS.primary,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default', threadId: kind},
  };
}

async function scheduleNotification(notification, now) {
  const {fireAt, repeatsDaily} = notification;
  await notifee.createTriggerNotification(
    await prepareNotification(notification),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(fireAt, now + MIN_DELAY_MS),
      repeatFrequency: repeatsDaily
        ? RepeatFrequency.DAILY
        : RepeatFrequency.NONE,
      // Android reserves exact alarms for clocks and calendars.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

function parseNotification({notification}) {
  return JSON.parse(notification.data.json);
}

/** Returns the PushService of iOS and Android. Call it once per process, outside React. */
export function createPush(clock) {
  const messages = createEmitter();
  const presses = createBufferedEmitter();
  let isListening = false;

  async function handleEvent({type, detail}) {
    if (type === EventType.DELIVERED && parseNotification(detail).fireAt) {
      messages.emit(parseNotification(detail));
    } else if (type === EventType.PRESS) {
      presses.emit(parseNotification(detail));
    }
  }

  // Deferred to the first subscriber: a headless start has no launch intent to read.
  async function startListening() {
    if (isListening) {
      return;
    }
    isListening = true;
    notifee.onForegroundEvent(handleEvent);
    const launchPress = await notifee.getInitialNotification();
    if (launchPress) {
      presses.emit(parseNotification(launchPress));
    }
  }

  notifee.onBackgroundEvent(handleEvent);

  return {
    firesWhenClosed: true,
    repeatingSlotCount: Platform.OS === 'ios' ? IOS_REPEATING_SLOT_COUNT : 1,
    getPermission: async () =>
      parsePermission(await notifee.getNotificationSettings()),
    register: async () => parsePermission(await notifee.requestPermission()),
    openSettings: () => Linking.openSettings(),
    schedulePrayerReminder: (notification) =>
      scheduleNotification(notification, clock.getNow()),
    // iOS reports no delivery in the background, so this emits the message itself.
    async displayNotification(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
      messages.emit(notification);
    },
    listPending: async () =>
      (await notifee.getTriggerNotifications()).map(parseNotification),
    cancelPending: (id) => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onMessage(listener) {
      startListening();
      return messages.subscribe(listener);
    },
    onPress(listener) {
      startListening();
      return presses.subscribe(listener);
    },
  };
}
