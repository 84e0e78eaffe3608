import {PRIORITIES} from '@streamside/functions/domain/reminders';
import {useController} from 'react-hook-form';

import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {translate} from '../../../logic/localization/translate';

export function PriorityField({control}) {
  const {field} = useController({control, name: 'priority'});

  return (
    <SegmentedControl
      label={translate('reminders.editor.priority')}
      options={PRIORITIES.map((value) => ({
        value,
        label: translate(`reminders.priority.${value}`),
      }))}
      value={field.value}
      onChange={field.onChange}
      testID="reminderEditor.priority"
    />
  );
}
