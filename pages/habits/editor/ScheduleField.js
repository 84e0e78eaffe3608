import {useController} from 'react-hook-form';

import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {WeekdaySelector} from '../../../components/inputs/WeekdaySelector';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {SCHEDULES} from '../../../logic/habits/schedules';
import {translate} from '../../../logic/localization/translate';

export function ScheduleField({control}) {
  const {field: scheduleField} = useController({control, name: 'schedule'});
  const {field: daysField, fieldState} = useController({control, name: 'days'});

  return (
    <>
      <SegmentedControl
        label={translate('habits.editor.schedule')}
        options={SCHEDULES.map((schedule) => ({
          value: schedule,
          label: translate(`habits.schedules.${schedule}`),
        }))}
        value={scheduleField.value}
        onChange={scheduleField.onChange}
        testID="habitEditor.schedule"
      />
      {scheduleField.value === 'custom' && (
        <WeekdaySelector
          label={translate('habits.editor.days')}
          value={daysField.value}
          onChange={daysField.onChange}
          error={translateFieldError(fieldState)}
          testID="habitEditor.days"
        />
      )}
    </>
  );
}
