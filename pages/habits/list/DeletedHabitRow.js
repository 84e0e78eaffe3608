import {DELETED_RETENTION_DAYS} from '@streamside/functions/domain/records';

import {Button} from '../../../components/buttons/Button';
import {useTimeZone} from '../../../data/localTime';
import {addDays} from '../../../logic/calendar/dates';
import {getLocalDate} from '../../../logic/calendar/timeZones';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {HabitRow} from '../HabitRow';

export function DeletedHabitRow({habit, onRestore}) {
  const {formatDate} = useFormatters();
  const deletionDate = getLocalDate(habit.deletedAt, useTimeZone());
  const expiryDate = addDays(deletionDate, DELETED_RETENTION_DAYS);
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
