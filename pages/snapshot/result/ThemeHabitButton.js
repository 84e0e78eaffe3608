import {useNavigation} from '@react-navigation/native';

import {Button} from '../../../components/buttons/Button';
import {translate} from '../../../logic/localization/translate';

/** Renders the button that adds the Theme's habit. `habitName` is undefined without the Theme. */
export function ThemeHabitButton({discipline, habitName}) {
  const navigation = useNavigation();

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
