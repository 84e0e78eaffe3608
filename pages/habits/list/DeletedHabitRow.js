import {Button} from '../../../components/buttons/Button';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {useRetentionEndDate} from '../../sync/useRetentionEndDate';
import {HabitRow} from '../HabitRow';

export function DeletedHabitRow({habit, onRestore}) {
  const {formatDate} = useFormatters();
  const expiryDate = useRetentionEndDate(habit);
  const testID = `habits.habit.${habit.id}`;

  return (
    <HabitRow
      habit={habit}
      subtitle={translate('habits.list.keptUntil', {
        date: formatDate(expiryDate, 'shortMonthDay'),
      })}
      onPress={undefined}
      trailing={
        <Button
          label={translate('habits.list.restore')}
          aria-label={translate('habits.list.restoreLabel', {name: habit.name})}
          variant="text"
          isCompact
          onPress={() => onRestore(habit)}
          testID={`${testID}.restoreButton`}
        />
      }
      testID={testID}
    />
  );
}
