import {FormHeading} from '../../components/text/FormHeading';
import {translate} from '../../logic/localization/translate';
import {NameField} from '../account/NameField';
import {FindableField} from '../profiles/FindableField';
import {StepIllustration} from './StepIllustration';

export function NameStep({control, onSubmit}) {
  return (
    <>
      <StepIllustration />
      <FormHeading
        title={translate('onboarding.name.title')}
        message={translate('onboarding.name.message')}
      />
      <NameField
        control={control}
        onSubmitEditing={onSubmit}
        testID="onboarding.name"
      />
      <FindableField
        control={control}
        subtitle={translate('profiles.findable.beforeProfile')}
      />
    </>
  );
}
