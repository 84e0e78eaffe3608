import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {FormTextField} from '../../../components/inputs/FormTextField';
import {useSaveComment} from '../../../data/feed/comments';
import {commentSchema, MAX_COMMENT_LENGTH} from '../../../logic/feed/postForm';
import {translate} from '../../../logic/localization/translate';
import {FormSheet} from '../FormSheet';

/** Edits `comment` in a sheet. Mount it only while open. */
export function CommentEditor({post, comment, onClose}) {
  const mutation = useSaveComment(post);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {body: comment.body},
    resolver: zodResolver(commentSchema),
  });
  const submitForm = handleSubmit(({body}) =>
    mutation.mutate({commentId: comment.id, body}, {onSuccess: onClose}),
  );

  return (
    <FormSheet
      title={translate('feed.comment.editTitle')}
      mutation={mutation}
      isDirty={formState.isDirty}
      onSave={formState.isDirty ? submitForm : onClose}
      onClose={onClose}
      testID="commentEditor">
      <FormTextField
        control={control}
        name="body"
        label={translate('feed.comment.body')}
        errorValues={{maxLength: MAX_COMMENT_LENGTH}}
        multiline
        autoComplete="off"
      />
    </FormSheet>
  );
}
