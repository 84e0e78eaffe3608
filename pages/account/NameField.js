import {MAX_NAME_LENGTH} from '@streamside/functions/domain/profiles';

import {FormTextField} from '../../components/inputs/FormTextField';
import {translate} from '../../logic/localization/translate';

export function NameField(fieldProps) {
  return (
    <FormTextField
      name="displayName"
      label={translate('account.name')}
      errorValues={{maxLength: MAX_NAME_LENGTH}}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
