import {useController} from 'react-hook-form';

import {IconButton} from '../../../components/buttons/IconButton';
import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {translate} from '../../../logic/localization/translate';
import {LinkedRequestRow} from '../LinkedRequestRow';

export function RequestField({control, onChoose}) {
  const {field} = useController({control, name: 'requestId'});

  return (
    <ListCard>
      {field.value ? (
        <LinkedRequestRow
          requestId={field.value}
          onPress={onChoose}
          trailing={
            <IconButton
              icon="link-variant-off"
              label={translate('reminders.link.remove')}
              onPress={() => field.onChange(null)}
            />
          }
        />
      ) : (
        <ListRow
          icon="hands-pray"
          title={translate('reminders.link.choose')}
          onPress={onChoose}
        />
      )}
    </ListCard>
  );
}
