import {DRAFT_SCHEMAS} from '@streamside/functions/domain/content';
import {useState} from 'react';

import {useSnackbar} from '../../../../components/popups/useSnackbar';
import {useFunctionMutation} from '../../../../data/backend/useFunctionMutation';
import {createRecordId} from '../../../../data/sync/recordId';
import {translate} from '../../../../logic/localization/translate';
import {createCopyFields} from '../contentItems';
import {useOpenItem} from '../useOpenItem';

/** Returns the actions that need no confirmation. `error` is the refusal of the latest one. */
export function useSaveActions({form, target, markSaved}) {
  const {collection} = target;
  const {showSnackbar} = useSnackbar();
  const openItem = useOpenItem(collection);
  const [error, setError] = useState(null);

  function createOptions(doneKey, onSuccess) {
    return {
      onMutate: () => setError(null),
      onError: setError,
      onSuccess(result, input) {
        onSuccess({...input, ...result});
        showSnackbar({message: translate(doneKey)});
      },
    };
  }

  function handleSaved({revision, fields}) {
    markSaved({revision, fields});
  }

  const draftMutation = useFunctionMutation(
    'saveContentDraft',
    createOptions('editor.form.draftSaved', handleSaved),
  );
  const publishMutation = useFunctionMutation(
    'publishContent',
    createOptions('editor.form.published', handleSaved),
  );
  const copyMutation = useFunctionMutation(
    'saveContentDraft',
    createOptions('editor.form.duplicated', ({itemId}) => openItem({itemId})),
  );

  /** Returns a handler that calls `onValid(fields)`, or shows the errors that prevent even a draft. */
  function handleDraftSubmit(onValid) {
    return () => {
      const fields = form.getValues();
      const {error: draftError} = DRAFT_SCHEMAS[collection].safeParse(fields);
      if (draftError) {
        form.trigger(
          draftError.issues.map(({path}) => path[0]),
          {shouldFocus: true},
        );
      } else {
        onValid(fields);
      }
    };
  }

  return {
    error,
    isSavingDraft: draftMutation.isPending,
    isPublishing: publishMutation.isPending,
    isPending: [draftMutation, publishMutation, copyMutation].some(
      ({isPending}) => isPending,
    ),
    handleDraftSubmit,
    saveDraft: handleDraftSubmit((fields) =>
      draftMutation.mutate({...target, fields}),
    ),
    publishItem: form.handleSubmit((fields) =>
      publishMutation.mutate({...target, fields}),
    ),
    duplicateItem: handleDraftSubmit((fields) =>
      copyMutation.mutate({
        collection,
        itemId: createRecordId(),
        baseRevision: 0,
        fields: createCopyFields(fields),
      }),
    ),
  };
}
