import {useHabits} from '../../../data/habits';
import {NoHabitsState} from '../NoHabitsState';
import {TodayHabitList} from './TodayHabitList';

/** Renders the habits section of Today. */
export function HabitsSection() {
  const {data: habits} = useHabits();

  if (!habits) {
    return null;
  }
  return habits.length === 0 ? (
    <NoHabitsState testID="today.noHabits" />
  ) : (
    <TodayHabitList />
  );
}
