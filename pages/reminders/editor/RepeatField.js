import {REPEAT_RULES} from '@streamside/functions/domain/reminders';
import {useController, useWatch} from 'react-hook-form';

import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {WeekdaySelector} from '../../../components/inputs/WeekdaySelector';
import {getDayOfMonth} from '../../../logic/calendar/dates';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {translate} from '../../../logic/localization/translate';

const SHORTEST_MONTH_LENGTH = 28;

function getMonthlyHint(date) {
  const day = getDayOfMonth(date);
  return translate(
    day > SHORTEST_MONTH_LENGTH
      ? 'reminders.editor.monthEndHint'
      : 'reminders.editor.monthlyHint',
    {day},
  );
}

export function RepeatField({control}) {
  const {field: repeatField} = useController({control, name: 'repeat'});
  const {field: daysField, fieldState} = useController({control, name: 'days'});
  const date = useWatch({control, name: 'date'});

  return (
    <>
      <SegmentedControl
        label={translate('reminders.editor.repeat')}
        options={REPEAT_RULES.map((value) => ({
          value,
          label: translate(`reminders.repeat.${value}`),
        }))}
        value={repeatField.value}
        onChange={repeatField.onChange}
        helper={repeatField.value === 'monthly' && getMonthlyHint(date)}
        testID="reminderEditor.repeat"
      />
      {repeatField.value === 'weekly' && (
        <WeekdaySelector
          label={translate('reminders.editor.days')}
          value={daysField.value}
          onChange={daysField.onChange}
          error={translateFieldError(fieldState)}
          testID="reminderEditor.days"
        />
      )}
    </>
  );
}
