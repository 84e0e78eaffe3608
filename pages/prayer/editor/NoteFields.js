import {MAX_NOTE_LENGTH} from '@streamside/functions/domain/prayerRequests';

import {FormTextField} from '../../../components/inputs/FormTextField';
import {LinkedText} from '../../../components/text/LinkedText';

/** Renders the title of `request` and the `text` field of its update or answer. */
export function NoteFields({request, ...fieldProps}) {
  return (
    <>
      <LinkedText variant="headline">{request.title}</LinkedText>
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
