import {useHasAllLogs} from '../../../data/habitLogs';
import {getHabitState} from '../../../logic/habits/habitState';
import {HabitRow} from '../HabitRow';
import {useScheduleText} from '../useScheduleText';
import {RecentDays} from './RecentDays';

export function HabitScheduleRow({habit}) {
  const scheduleText = useScheduleText(habit);
  const showsRecentDays = useHasAllLogs() && getHabitState(habit) === 'active';

  return (
    <HabitRow
      habit={habit}
      subtitle={scheduleText}
      testID={`habits.habit.${habit.id}`}>
      {showsRecentDays && <RecentDays habit={habit} />}
    </HabitRow>
  );
}
