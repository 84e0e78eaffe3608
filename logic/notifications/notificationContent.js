/** The `{sourceId, kind, title, body, path}` of each notification. `path` is the deep link of a tap. */
import {translate} from '../localization/translate';

export function getMorningContent() {
  return {
    sourceId: 'devotional',
    kind: 'morning',
    title: translate('notifications.morning.title'),
    body: translate('notifications.morning.body'),
    path: 'devotional',
  };
}

export function getHabitContent(habit) {
  return {
    sourceId: habit.id,
    kind: 'habit',
    title: habit.name,
    body: translate('notifications.habit.body'),
    path: `habits/${habit.id}`,
  };
}

function getReminderBody({linkType, groupName}) {
  if (linkType === 'group') {
    return groupName ?? translate('feed.reminders.label');
  }
  return translate(
    linkType === 'prayer'
      ? 'notifications.prayer.body'
      : 'notifications.reminder.body',
  );
}

export function getReminderContent(reminder, {showsPrayerText}) {
  const isPrayer = reminder.linkType === 'prayer';
  return {
    sourceId: reminder.id,
    kind: 'reminder',
    title:
      isPrayer && !showsPrayerText
        ? translate('notifications.prayer.title')
        : reminder.title,
    body: getReminderBody(reminder),
    path: `reminders?reminderId=${reminder.id}`,
  };
}
