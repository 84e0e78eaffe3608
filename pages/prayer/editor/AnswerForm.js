import {useState} from 'react';

import {EditorPage} from '../../../components/forms/EditorPage';
import {useEditorForm} from '../../../components/forms/useEditorForm';
import {useAnswerPrayerRequest} from '../../../data/prayerRequests';
import {translate} from '../../../logic/localization/translate';
import {answerSchema} from '../../../logic/prayer/requestForm';
import {NoteFields} from './NoteFields';

export function AnswerForm({request}) {
  // Fixed at opening, so that the labels do not change during the exit transition.
  const [isNew] = useState(!request.answeredAt);
  const form = useEditorForm({
    schema: answerSchema,
    defaultValues: {text: request.answerNote ?? ''},
    mutation: useAnswerPrayerRequest(),
    getVariables: ({values}) => ({
      requestId: request.id,
      answerNote: values.text,
    }),
  });

  return (
    <EditorPage
      form={form}
      title={translate(
        isNew ? 'prayer.answer.mark' : 'prayer.answer.editTitle',
      )}
      saveLabel={translate(isNew ? 'prayer.answer.mark' : 'common.save')}
      testID="prayerAnswerEditor">
      <NoteFields
        request={request}
        control={form.control}
        label={translate('prayer.answer.label')}
        placeholder={translate('prayer.answer.placeholder')}
        testID="prayerAnswerEditor.text"
      />
    </EditorPage>
  );
}
