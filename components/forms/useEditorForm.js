import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';

/**
 * Holds a form that closes its page after `mutation` succeeds. The mutation's
 * variables are `getVariables({values, initialValues})`, and `onSaved` receives its result.
 */
export function useEditorForm({
  schema,
  defaultValues,
  mutation,
  getVariables,
  onSaved,
  onInvalid,
}) {
  const navigation = useNavigation();
  const guardRef = useRef(null);
  // Fixed at opening: an edit that arrives from another device is not this form's change.
  const [initialValues] = useState(defaultValues);
  const {control, formState, handleSubmit, setValue} = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(schema),
  });

  function exitEditor() {
    guardRef.current.allowExit();
    navigation.goBack();
  }

  function saveValues(values) {
    mutation.mutate(getVariables({values, initialValues}), {
      onSuccess(result) {
        exitEditor();
        onSaved?.(result);
      },
    });
  }

  return {
    control,
    guardRef,
    isDirty: formState.isDirty,
    // Stays set during the exit transition, so a second tap saves no duplicate.
    isSaving:
      formState.isSubmitting || mutation.isPending || mutation.isSuccess,
    submitForm: handleSubmit(saveValues, onInvalid),
    setValue,
    exitEditor,
  };
}
