import {MAX_NOTE_LENGTH} from '@streamside/functions/domain/prayerRequests';

import {FormTextField} from '../../../components/inputs/FormTextField';
import {AppText} from '../../../components/text/AppText';

/** Renders the title of `request` and the `text` field of its update or answer. */
export function NoteFields({request, ...fieldProps}) {
  return (
    <>
      <AppText variant="headline">{request.title}</AppText>
      <FormTextField
        name="text"
        errorValues={{max: MAX_NOTE_LENGTH}}
        variant="writing"
        multiline
        autoFocus
        {...fieldProps}
      />
    </>
  );
}
