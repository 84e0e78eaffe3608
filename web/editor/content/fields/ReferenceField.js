import {parsePassage} from '@streamside/functions/domain/passageReference';
import {useWatch} from 'react-hook-form';

import {FormTextField} from '../../../../components/inputs/FormTextField';
import {translate} from '../../../../logic/localization/translate';

/** Its helper confirms which passage the typed text names. */
export function ReferenceField({control, name, helper, ...fieldProps}) {
  const passage = parsePassage(useWatch({control, name}));

  return (
    <FormTextField
      control={control}
      name={name}
      helper={
        passage ? translate('editor.form.referenceFound', passage) : helper
      }
      {...fieldProps}
    />
  );
}
