import {FormTextField} from '../../components/inputs/FormTextField';
import {translate} from '../../logic/localization/translate';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label={translate('account.email')}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      {...fieldProps}
    />
  );
}
