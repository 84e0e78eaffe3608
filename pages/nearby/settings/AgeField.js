import {useController} from 'react-hook-form';

import {CheckboxField} from '../../../components/inputs/CheckboxField';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {translate} from '../../../logic/localization/translate';

export function AgeField({control}) {
  const {field, fieldState} = useController({control, name: 'isAge18OrOver'});

  return (
    <CheckboxField
      label={translate('nearby.settings.age')}
      isChecked={field.value}
      onChange={field.onChange}
      error={translateFieldError(fieldState)}
      testID="nearbySettings.age"
    />
  );
}
