import {FormTextField} from '../../components/inputs/FormTextField';
import {translate} from '../../logic/localization/translate';
import {MAX_NAME_LENGTH} from '../../logic/readingPlans/planForm';

export function PlanNameField(fieldProps) {
  return (
    <FormTextField
      name="name"
      label={translate('readingPlans.editor.name')}
      errorValues={{maxLength: MAX_NAME_LENGTH}}
      autoComplete="off"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
