import {Button} from '../../../components/buttons/Button';
import {useSetHabitState} from '../../../data/habits';
import {getHabitState} from '../../../logic/habits/habitState';
import {translate} from '../../../logic/localization/translate';
import {DayCounter} from './DayCounter';

/** Renders the page's main action: log today's `day`, or make the habit active again. */
export function HabitFooter({habit, day, onStep}) {
  const {mutate: setState} = useSetHabitState(habit);
  const state = getHabitState(habit);

  if (state !== 'active') {
    return (
      <Button
        label={translate(`habits.actions.activate.${state}`)}
        icon="play-outline"
        onPress={() => setState('active')}
        testID="habitDetail.activateButton"
      />
    );
  }
  if (day.target > 1) {
    return (
      <DayCounter
        label={translate('habits.detail.todayCount')}
        day={day}
        onStep={onStep}
        testID="habitDetail.todayCounter"
      />
    );
  }
  return (
    <Button
      label={translate(
        day.isDone ? 'habits.detail.undoDone' : 'habits.detail.markDone',
      )}
      icon={day.isDone ? 'check-circle' : 'check'}
      variant={day.isDone ? 'tonal' : 'primary'}
      onPress={() => onStep(day, day.isDone ? -1 : 1)}
      testID="habitDetail.todayButton"
    />
  );
}
