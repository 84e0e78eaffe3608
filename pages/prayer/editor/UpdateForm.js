import {MAX_UPDATE_COUNT} from '@streamside/functions/domain/prayerRequests';
import {useState} from 'react';

import {EditorPage} from '../../../components/forms/EditorPage';
import {useEditorForm} from '../../../components/forms/useEditorForm';
import {Page} from '../../../components/layout/Page';
import {LimitReachedState} from '../../../components/states/LimitReachedState';
import {useSavePrayerUpdate} from '../../../data/prayerRequests';
import {translate} from '../../../logic/localization/translate';
import {updateSchema} from '../../../logic/prayer/requestForm';
import {listUpdates} from '../../../logic/prayer/requestUpdates';
import {DeleteUpdateButton} from './DeleteUpdateButton';
import {NoteFields} from './NoteFields';

export function UpdateForm({request, updateId}) {
  // Fixed at opening, so that saving or deleting does not replace the form.
  const [updates] = useState(() => listUpdates(request));
  const update = updates.find(({id}) => id === updateId);
  const form = useEditorForm({
    schema: updateSchema,
    defaultValues: {text: update?.text ?? ''},
    mutation: useSavePrayerUpdate(),
    getVariables: ({values}) => ({
      requestId: request.id,
      updateId: update?.id,
      text: values.text,
    }),
  });

  if (!update && updates.length >= MAX_UPDATE_COUNT) {
    return (
      <Page leading="close">
        <LimitReachedState
          message={translate('prayer.updates.limit', {max: MAX_UPDATE_COUNT})}
        />
      </Page>
    );
  }
  return (
    <EditorPage
      form={form}
      title={translate(
        update ? 'prayer.updates.editTitle' : 'prayer.updates.add',
      )}
      actions={
        update && (
          <DeleteUpdateButton
            requestId={request.id}
            update={update}
            onDeleted={form.exitEditor}
          />
        )
      }
      testID="prayerUpdateEditor">
      <NoteFields
        request={request}
        control={form.control}
        label={translate('prayer.updates.label')}
        placeholder={translate('prayer.updates.placeholder')}
        testID="prayerUpdateEditor.text"
      />
    </EditorPage>
  );
}
