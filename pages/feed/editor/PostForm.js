import {StyleSheet} from 'react-native';

import {FormTextField} from '../../../components/inputs/FormTextField';
import {Page} from '../../../components/layout/Page';
import {DiscardGuard} from '../../../components/popups/DiscardGuard';
import {MAX_POST_LENGTH} from '../../../logic/feed/postForm';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {AttachmentComposer} from '../../media/AttachmentComposer';
import {useAttachmentComposer} from '../../media/useAttachmentComposer';
import {SaveFooter} from '../SaveFooter';
import {AttachmentsField} from './AttachmentsField';
import {ResourceFields} from './ResourceFields';
import {usePostForm} from './usePostForm';

export function PostForm({group, kind, post}) {
  const form = usePostForm({groupId: group.id, kind, post});
  const composer = useAttachmentComposer({
    onAdd: form.addAttachment,
    scope: {type: 'group', id: group.id},
  });

  return (
    <Page
      title={translate(`feed.${kind}.${post ? 'editTitle' : 'newTitle'}`)}
      subtitle={group.name}
      leading="close"
      contentStyle={styles.content}
      footer={
        <SaveFooter
          mutation={form.mutation}
          label={translate(post ? 'common.save' : `feed.${kind}.create`)}
          isDisabled={composer.isPreparing}
          onSave={form.submitForm}
        />
      }
      testID="postEditor.page">
      {kind === 'resource' && <ResourceFields control={form.control} />}
      <FormTextField
        control={form.control}
        name="body"
        label={translate(`feed.${kind}.body`)}
        placeholder={translate(`feed.${kind}.bodyPlaceholder`)}
        errorValues={{maxLength: MAX_POST_LENGTH}}
        multiline
        inputStyle={kind === 'post' && styles.postInput}
        autoComplete="off"
        testID="postEditor.body"
      />
      <AttachmentsField
        control={form.control}
        composer={composer}
        onDetach={form.detachAttachment}
      />
      <AttachmentComposer composer={composer} />
      <DiscardGuard ref={form.guardRef} hasUnsavedChanges={form.isDirty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg},
  postInput: {minHeight: 180},
});
