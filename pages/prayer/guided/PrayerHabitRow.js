import {ListRow} from '../../../components/lists/ListRow';
import {IconTile} from '../../../components/media/IconTile';
import {useStepHabitCount} from '../../../data/habitLogs';
import {translate} from '../../../logic/localization/translate';
import {CheckOffControl} from '../../habits/today/CheckOffControl';

/** Offers Today's check-off. A habit with a target above 1 gains one count per press. */
export function PrayerHabitRow({habit, day}) {
  const {mutate: stepHabitCount} = useStepHabitCount();

  return (
    <ListRow
      leading={<IconTile discipline={habit.discipline} />}
      title={habit.name}
      subtitle={translate(
        day.isDone ? 'prayer.guided.habitDone' : 'prayer.guided.habitOffer',
      )}
      trailing={
        <CheckOffControl
          name={habit.name}
          day={day}
          onStep={(step) => stepHabitCount({habit, date: day.date, step})}
          testID={`guidedPrayer.habit.${habit.id}`}
        />
      }
    />
  );
}
