import {AppText} from '../../components/text/AppText';
import {WeekdayDots} from './WeekdayDots';

/** Shows a personal reminder's weekdays. A group reminder's may be in another zone, so it shows its group. */
export function ReminderDetail({reminder}) {
  if (reminder.linkType === 'group') {
    return (
      <AppText variant="captionStrong" color="primary">
        {reminder.groupName}
      </AppText>
    );
  }
  return reminder.repeat === 'weekly' ? (
    <WeekdayDots days={reminder.days} />
  ) : null;
}
