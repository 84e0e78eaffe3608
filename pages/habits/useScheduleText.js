import {listWeekdays} from '../../logic/calendar/monthGrid';
import {getHabitValues} from '../../logic/habits/habitForm';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';
import {useFormatters} from '../../services/useFormatters';

/** Returns the schedule and target of `habit` in words, such as "Wed, Fri · 3 times a day". */
export function useScheduleText(habit) {
  const {locale} = useServices();
  const {formatWeekday} = useFormatters();
  const {schedule, days, targetPerDay} = getHabitValues(habit);
  const text =
    schedule === 'custom'
      ? listWeekdays(locale.getFirstWeekday())
          .filter((weekday) => days.includes(weekday))
          .map((weekday) =>
            formatWeekday(weekday, days.length > 1 ? 'short' : 'long'),
          )
          .join(', ')
      : translate(`habits.schedules.${schedule}`);

  return targetPerDay === 1
    ? text
    : translate('habits.row.scheduleWithTarget', {
        schedule: text,
        count: targetPerDay,
      });
}
