import {useController} from 'react-hook-form';

import {Stepper} from '../../../components/inputs/Stepper';
import {Card} from '../../../components/layout/Card';
import {MAX_TARGET} from '../../../logic/habits/habitForm';
import {translate} from '../../../logic/localization/translate';

export function TargetField({control}) {
  const {field} = useController({control, name: 'targetPerDay'});

  return (
    <Card>
      <Stepper
        label={translate('habits.editor.target')}
        value={field.value}
        max={MAX_TARGET}
        onChange={field.onChange}
        testID="habitEditor.target"
      />
    </Card>
  );
}
