import {Notice} from '../../../components/states/Notice';
import {useUserField} from '../../../data/users';
import {countDaysBetween} from '../../../logic/calendar/dates';
import {getHabitState} from '../../../logic/habits/habitState';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';

// Further back, the name of a weekday would be ambiguous.
const MAX_WEEKDAY_AGE_DAYS = 6;

/** Renders the one message that applies to `habit`, if any. `streak` is absent until all logs are pulled. */
export function HabitNotice({habit, streak, today}) {
  const {formatDate} = useFormatters();
  const hidesStreaks = useUserField('hidesStreaks');
  const state = getHabitState(habit);

  if (state !== 'active') {
    return (
      <Notice
        tone="info"
        message={translate(`habits.notices.${state}`)}
        testID="habitDetail.stateNotice"
      />
    );
  }
  if (!streak) {
    return (
      <Notice
        tone="info"
        icon="cloud-sync-outline"
        message={translate('habits.notices.incomplete')}
      />
    );
  }
  if (streak.recentGraceDate) {
    const ageDays = countDaysBetween(streak.recentGraceDate, today);
    const day = formatDate(
      streak.recentGraceDate,
      ageDays <= MAX_WEEKDAY_AGE_DAYS ? 'weekday' : 'monthDay',
    );
    return (
      <Notice
        message={translate(
          hidesStreaks
            ? 'habits.notices.graceWithoutStreak'
            : 'habits.notices.grace',
          {day},
        )}
        testID="habitDetail.graceNotice"
      />
    );
  }
  if (streak.hasLapsed) {
    return (
      <Notice
        icon="sprout-outline"
        message={translate('habits.notices.lapsed')}
        testID="habitDetail.lapsedNotice"
      />
    );
  }
  return null;
}
