import {useController} from 'react-hook-form';

import {RequestPassage} from '../RequestPassage';

export function PassageField({control}) {
  const {field} = useController({control, name: 'osis'});

  if (!field.value) {
    return null;
  }
  return (
    <RequestPassage osis={field.value} onRemove={() => field.onChange('')} />
  );
}
