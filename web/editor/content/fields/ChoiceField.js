import {useController} from 'react-hook-form';

import {ChipGroup} from '../../../../components/inputs/ChipGroup';

export function ChoiceField({control, name, ...groupProps}) {
  const {field} = useController({control, name});
  return (
    <ChipGroup
      value={field.value}
      onChange={field.onChange}
      tone="inset"
      {...groupProps}
    />
  );
}
