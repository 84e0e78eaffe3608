import {useNavigation} from '@react-navigation/native';

import {Button} from '../../../components/buttons/Button';
import {useHabits} from '../../../data/habits';
import {translate} from '../../../logic/localization/translate';

/**
 * Renders the button that adds the Theme's habit, or opens it if the member has
 * it. `habitName` is undefined while the Theme is not on this device.
 */
export function ThemeHabitButton({discipline, habitName}) {
  const navigation = useNavigation();
  const {data: habits} = useHabits();
  const existingHabit = habits?.find(({name}) => name === habitName);

  if (existingHabit) {
    return (
      <Button
        label={translate('snapshot.result.openHabit', {name: habitName})}
        variant="tonal"
        icon="check"
        onPress={() =>
          navigation.navigate('HabitDetail', {habitId: existingHabit.id})
        }
        testID="snapshotResult.openHabitButton"
      />
    );
  }
  return (
    <Button
      label={
        habitName
          ? translate('snapshot.result.addHabit', {name: habitName})
          : translate('snapshot.result.addDisciplineHabit', {
              discipline: translate(`disciplines.${discipline}.name`),
            })
      }
      onPress={() =>
        navigation.navigate(
          'HabitEditor',
          habitName ? {name: habitName, discipline} : {discipline},
        )
      }
      testID="snapshotResult.addHabitButton"
    />
  );
}
