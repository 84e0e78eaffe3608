import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useSavePost} from '../../../data/feed/posts';
import {getPostValues, POST_SCHEMAS} from '../../../logic/feed/postForm';
import {translate} from '../../../logic/localization/translate';
import {useUnusedFileCleanup} from './useUnusedFileCleanup';

export function usePostForm({groupId, kind, post}) {
  const navigation = useNavigation();
  const {showSnackbar} = useSnackbar();
  const guardRef = useRef(null);
  const mutation = useSavePost({groupId, kind, post});
  const {trackAttachment, trackSave} = useUnusedFileCleanup(
    post?.attachments ?? [],
  );
  const {control, formState, getValues, handleSubmit, setValue, trigger} =
    useForm({
      defaultValues: getPostValues(post),
      resolver: zodResolver(POST_SCHEMAS[kind]),
    });
  const {isDirty, isSubmitted} = formState;
  const passage = useWatch({control, name: 'passage'});

  // A passage resolves the error that an empty resource shows at `url`.
  useEffect(() => {
    if (isSubmitted) {
      trigger('url');
    }
  }, [passage, isSubmitted, trigger]);

  function setAttachments(attachments) {
    setValue('attachments', attachments, {shouldDirty: true});
    // After a submit, an attachment can also resolve the error of an empty field.
    trigger(isSubmitted ? undefined : 'attachments');
  }

  function addAttachment(attachment) {
    trackAttachment(attachment);
    setAttachments([...getValues('attachments'), attachment]);
  }

  function detachAttachment(attachment) {
    setAttachments(
      getValues('attachments').filter(({id}) => id !== attachment.id),
    );
  }

  function handleSaved() {
    guardRef.current.allowExit();
    navigation.goBack();
    if (!post) {
      showSnackbar({message: translate(`feed.${kind}.created`)});
    }
  }

  function savePost(fields) {
    trackSave(
      mutation.mutateAsync(fields, {onSuccess: handleSaved}),
      fields.attachments,
    );
  }

  return {
    control,
    guardRef,
    mutation,
    isDirty,
    addAttachment,
    detachAttachment,
    submitForm: handleSubmit(savePost),
  };
}
