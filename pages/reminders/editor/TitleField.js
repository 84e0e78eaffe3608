import {MAX_TITLE_LENGTH} from '@streamside/functions/domain/reminders';

import {FormTextField} from '../../../components/inputs/FormTextField';
import {translate} from '../../../logic/localization/translate';

export function TitleField({control, placeholder}) {
  return (
    <FormTextField
      control={control}
      name="title"
      label={translate('reminders.editor.title')}
      placeholder={placeholder}
      errorValues={{maxLength: MAX_TITLE_LENGTH}}
      autoCapitalize="sentences"
      autoComplete="off"
      returnKeyType="done"
      testID="reminderEditor.title"
    />
  );
}
