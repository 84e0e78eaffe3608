import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {MessageInput} from '../../../components/inputs/MessageInput';
import {Row} from '../../../components/layout/Row';
import {DiscardGuard} from '../../../components/popups/DiscardGuard';
import {AppText} from '../../../components/text/AppText';
import {MaxFontScaleContext} from '../../../components/text/MaxFontScaleContext';
import {useSaveComment} from '../../../data/feed/comments';
import {createRecordId} from '../../../data/sync/recordId';
import {commentSchema, MAX_COMMENT_LENGTH} from '../../../logic/feed/postForm';
import {translate} from '../../../logic/localization/translate';
import {useIsOnline} from '../../../services/useIsOnline';
import {BAR_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {SaveStatus} from '../SaveStatus';

/** Adds comments to `post`, and calls `onSent(commentId)` after each. */
export function CommentComposer({post, inputRef, onSent}) {
  const isOnline = useIsOnline();
  const {mutate: saveComment, isPending, error} = useSaveComment(post);
  const [commentId, setCommentId] = useState(createRecordId);
  const {control, handleSubmit, reset} = useForm({
    defaultValues: {body: ''},
    resolver: zodResolver(commentSchema),
  });
  const {field, fieldState} = useController({control, name: 'body'});
  const hasText = field.value.trim() !== '';
  const fieldError = hasText && fieldState.error;
  const label = translate('feed.comment.add');

  function handleSent() {
    reset();
    onSent(commentId);
    setCommentId(createRecordId());
  }

  return (
    <MaxFontScaleContext value={BAR_FONT_SCALE}>
      <SaveStatus error={error} />
      {fieldError && (
        <AppText variant="caption" color="error" role="alert">
          {translate(fieldError.message, {maxLength: MAX_COMMENT_LENGTH})}
        </AppText>
      )}
      <Row gap={SPACING.sm} style={styles.inputRow}>
        <MessageInput
          ref={inputRef}
          label={label}
          value={field.value}
          onChangeText={field.onChange}
          readOnly={isPending}
          isInvalid={Boolean(fieldError)}
          testID="commentComposer.input"
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={translate('feed.comment.send')}
          isDisabled={!hasText || !isOnline || isPending}
          onPress={handleSubmit(({body}) =>
            saveComment(
              {commentId, body, isNew: true},
              {onSuccess: handleSent},
            ),
          )}
        />
      </Row>
      <DiscardGuard
        hasUnsavedChanges={hasText}
        title={translate('feed.comment.discardTitle')}
        message={translate('feed.comment.discardMessage')}
      />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  inputRow: {alignItems: 'flex-end'},
});
