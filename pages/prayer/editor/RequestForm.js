import {useRef} from 'react';
import {Keyboard} from 'react-native';

import {EditorPage} from '../../../components/forms/EditorPage';
import {useEditorForm} from '../../../components/forms/useEditorForm';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useSavePrayerRequest} from '../../../data/prayerRequests';
import {translate} from '../../../logic/localization/translate';
import {
  MAX_DETAILS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  requestSchema,
} from '../../../logic/prayer/requestForm';
import {AudienceField} from './AudienceField';
import {PrayerHelpButton} from '../../assistant/PrayerHelpButton';
import {PassageField} from './PassageField';

export function RequestForm({requestId, defaultValues}) {
  const {showSnackbar} = useSnackbar();
  const detailsRef = useRef(null);
  const scrollRef = useRef(null);
  const audienceOffsetRef = useRef(0);
  const isNew = !requestId;
  const form = useEditorForm({
    schema: requestSchema,
    defaultValues,
    mutation: useSavePrayerRequest(),
    getVariables: ({values, initialValues}) => ({
      requestId,
      values,
      initialValues,
    }),
    // The form focuses an invalid text field, but the audience cannot take focus.
    onInvalid({audienceIds, ...textErrors}) {
      if (audienceIds && Object.keys(textErrors).length === 0) {
        Keyboard.dismiss();
        scrollRef.current.scrollTo({y: audienceOffsetRef.current});
      }
    },
    onSaved() {
      if (isNew) {
        showSnackbar({message: translate('prayer.editor.created')});
      }
    },
  });

  return (
    <EditorPage
      form={form}
      title={translate(
        isNew ? 'prayer.editor.newTitle' : 'prayer.editor.editTitle',
      )}
      saveLabel={translate(isNew ? 'prayer.editor.create' : 'common.save')}
      scrollRef={scrollRef}
      testID="prayerEditor">
      <PassageField control={form.control} />
      <FormTextField
        control={form.control}
        name="title"
        label={translate('prayer.editor.title')}
        placeholder={translate('prayer.editor.titlePlaceholder')}
        errorValues={{max: MAX_TITLE_LENGTH}}
        autoFocus={!defaultValues.title}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => detailsRef.current.focus()}
        testID="prayerEditor.title"
      />
      <FormTextField
        ref={detailsRef}
        control={form.control}
        name="details"
        label={translate('prayer.editor.details')}
        placeholder={translate('prayer.editor.detailsPlaceholder')}
        errorValues={{max: MAX_DETAILS_LENGTH}}
        variant="writing"
        multiline
        testID="prayerEditor.details"
      />
      <PrayerHelpButton control={form.control} />
      <FormTextField
        control={form.control}
        name="requestedForName"
        label={translate('prayer.editor.forWhom')}
        helper={translate('prayer.editor.forWhomHelper')}
        errorValues={{max: MAX_NAME_LENGTH}}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        testID="prayerEditor.forWhom"
      />
      <AudienceField
        control={form.control}
        onLayout={({nativeEvent}) => {
          audienceOffsetRef.current = nativeEvent.layout.y;
        }}
      />
    </EditorPage>
  );
}
