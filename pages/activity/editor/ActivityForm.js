import {MAX_ACTIVITY_TEXT_LENGTH} from '@streamside/functions/domain/activities';

import {EditorPage} from '../../../components/forms/EditorPage';
import {useEditorForm} from '../../../components/forms/useEditorForm';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {Card} from '../../../components/layout/Card';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {RefusalNotice} from '../../../components/states/RefusalNotice';
import {useShareActivity} from '../../../data/activities';
import {createActivitySchema} from '../../../logic/activity/activities';
import {translate} from '../../../logic/localization/translate';
import {ActivitySubject} from '../ActivitySubject';

/** Shows `activity` as friends will see it, and shares it with the member's text. */
export function ActivityForm({activity}) {
  const {showSnackbar} = useSnackbar();
  const mutation = useShareActivity();
  const isPost = activity.kind === 'post';
  const form = useEditorForm({
    schema: createActivitySchema(activity.kind),
    defaultValues: {text: activity.text},
    mutation,
    getVariables: ({values}) => ({...activity, ...values}),
    onSaved: () => showSnackbar({message: translate('activity.editor.done')}),
  });

  return (
    <EditorPage
      form={form}
      title={translate(`activity.editor.titles.${activity.kind}`)}
      saveLabel={translate('activity.editor.submit')}
      testID="activityEditor">
      <OfflineBanner message={translate('activity.editor.offline')} />
      <RefusalNotice error={mutation.error} feature="activity" />
      {!isPost && (
        <Card>
          <ActivitySubject activity={activity} />
        </Card>
      )}
      <FormTextField
        control={form.control}
        name="text"
        label={translate(
          isPost ? 'activity.editor.postLabel' : 'activity.editor.noteLabel',
        )}
        placeholder={
          isPost ? translate('activity.editor.postPlaceholder') : undefined
        }
        helper={translate('activity.editor.audience')}
        errorValues={{max: MAX_ACTIVITY_TEXT_LENGTH}}
        variant="writing"
        multiline
        autoFocus={isPost}
        testID="activityEditor.text"
      />
    </EditorPage>
  );
}
