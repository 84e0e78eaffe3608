import {useController} from 'react-hook-form';

import {ListCard} from '../../components/lists/ListCard';
import {FindableRow} from './FindableRow';

export function FindableField({control, subtitle}) {
  const {field} = useController({control, name: 'isFindable'});
  return (
    <ListCard>
      <FindableRow
        subtitle={subtitle}
        value={field.value}
        onChange={field.onChange}
      />
    </ListCard>
  );
}
