import {HabitRow} from '../HabitRow';
import {useScheduleText} from '../useScheduleText';

export function HabitScheduleRow({habit}) {
  const scheduleText = useScheduleText(habit);

  return (
    <HabitRow
      habit={habit}
      subtitle={scheduleText}
      testID={`habits.habit.${habit.id}`}
    />
  );
}
