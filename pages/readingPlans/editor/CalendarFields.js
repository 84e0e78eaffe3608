import {useController} from 'react-hook-form';

import {DateTimeField} from '../../../components/inputs/DateTimeField';
import {WeekdaySelector} from '../../../components/inputs/WeekdaySelector';
import {useToday} from '../../../data/localTime';
import {addDays} from '../../../logic/calendar/dates';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {translate} from '../../../logic/localization/translate';
import {MAX_START_OFFSET_DAYS} from '../../../logic/readingPlans/planForm';

// Both fields change the number of readings, whose error belongs to the duration.
const RULES = {deps: ['durationDays']};

export function CalendarFields({control}) {
  const today = useToday();
  const weekdays = useController({control, name: 'weekdays', rules: RULES});
  const startDate = useController({control, name: 'startDate', rules: RULES});

  // Neither control has a blur event, which is what starts a field's validation.
  function commitValue({field}, value) {
    field.onChange(value);
    field.onBlur();
  }

  return (
    <>
      <WeekdaySelector
        label={translate('readingPlans.editor.weekdays')}
        value={weekdays.field.value}
        onChange={(value) => commitValue(weekdays, value)}
        error={translateFieldError(weekdays.fieldState)}
        testID="planEditor.weekdays"
      />
      <DateTimeField
        label={translate('readingPlans.editor.startDate')}
        value={startDate.field.value}
        onChange={(value) => commitValue(startDate, value)}
        error={translateFieldError(startDate.fieldState)}
        minimumDate={addDays(today, -MAX_START_OFFSET_DAYS)}
        maximumDate={addDays(today, MAX_START_OFFSET_DAYS)}
        testID="planEditor.startDate"
      />
    </>
  );
}
