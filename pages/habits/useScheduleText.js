import {listWeekdays} from '../../logic/calendar/monthGrid';
import {getHabitValues} from '../../logic/habits/habitForm';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';
import {useFormatters} from '../../services/useFormatters';

/** Returns the schedule, target and reminder time of `habit` in words, such as "Wed, Fri · 3 times a day · 7:00 AM". */
export function useScheduleText(habit) {
  const {locale} = useServices();
  const {formatTime, formatWeekday} = useFormatters();
  const {schedule, days, targetPerDay, reminderTime} = getHabitValues(habit);
  const daysText =
    schedule === 'custom'
      ? listWeekdays(locale.getFirstWeekday())
          .filter((weekday) => days.includes(weekday))
          .map((weekday) =>
            formatWeekday(weekday, days.length > 1 ? 'short' : 'long'),
          )
          .join(', ')
      : translate(`habits.schedules.${schedule}`);

  return [
    daysText,
    targetPerDay > 1 && translate('habits.row.target', {count: targetPerDay}),
    reminderTime && formatTime(reminderTime),
  ]
    .filter(Boolean)
    .join(' · ');
}
