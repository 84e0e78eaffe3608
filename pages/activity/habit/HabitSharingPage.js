import {Page} from '../../../components/layout/Page';
import {useHabit} from '../../../data/habits';
import {MissingHabitState} from '../../habits/MissingHabitState';
import {HabitSharingForm} from './HabitSharingForm';

export function HabitSharingPage({route}) {
  const {data: habit} = useHabit(route.params.habitId);

  return habit ? (
    <HabitSharingForm habit={habit} />
  ) : (
    <Page>{habit === null && <MissingHabitState />}</Page>
  );
}
