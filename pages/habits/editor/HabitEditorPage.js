import {Page} from '../../../components/layout/Page';
import {useHabit} from '../../../data/habits';
import {
  getHabitValues,
  getNewHabitValues,
} from '../../../logic/habits/habitForm';
import {MissingHabitState} from '../MissingHabitState';
import {HabitForm} from './HabitForm';

/** Edits the habit `habitId`, or creates one prefilled with `name` and `discipline`. */
export function HabitEditorPage({route}) {
  const {habitId, name, discipline} = route.params ?? {};
  const {data: habit} = useHabit(habitId);

  if (!habitId) {
    return <HabitForm defaultValues={getNewHabitValues({name, discipline})} />;
  }
  if (!habit) {
    return <Page>{habit === null && <MissingHabitState />}</Page>;
  }
  return (
    <HabitForm
      key={habitId}
      habitId={habitId}
      defaultValues={getHabitValues(habit)}
    />
  );
}
