import {useHasAllLogs, useStreak} from '../../../data/habitLogs';
import {useUserField} from '../../../data/users';
import {translate} from '../../../logic/localization/translate';
import {useScheduleText} from '../useScheduleText';

// Reserves the caption's line while the streak is read, so the title does not move.
const BLANK_TEXT = '\u00a0';

/** Returns `{text, color}`: the streak of `habit` if there is one to show, else its schedule. */
export function useHabitCaption(habit) {
  const scheduleText = useScheduleText(habit);
  const hidesStreaks = useUserField('hidesStreaks');
  const showsStreak = useHasAllLogs() && !hidesStreaks;
  const {data: streak} = useStreak(habit, {enabled: showsStreak});

  if (!showsStreak) {
    return {text: scheduleText};
  }
  if (!streak) {
    return {text: BLANK_TEXT};
  }
  const count = streak.length;
  if (streak.recentGraceDate) {
    return {
      text: translate('habits.row.streakWithGrace', {count}),
      color: 'accent',
    };
  }
  if (count > 0) {
    return {text: translate('habits.row.streak', {count})};
  }
  return {
    text: streak.hasLapsed ? translate('habits.row.lapsed') : scheduleText,
  };
}
