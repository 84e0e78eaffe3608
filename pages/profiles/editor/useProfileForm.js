import {zodResolver} from '@hookform/resolvers/zod';
import {profileSchema} from '@streamside/functions/domain/profiles';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';

import {useOwnProfile, useSaveProfile} from '../../../data/ownProfile';
import {useUserField} from '../../../data/users';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';

/** Holds the profile form. A refusal that names a field shows beside that field. */
export function useProfileForm(onSaved) {
  const guardRef = useRef(null);
  const {displayName, handle = ''} = useOwnProfile();
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName,
      handle,
      isFindable: useUserField('isFindable'),
    },
  });
  const {
    mutate: saveProfile,
    error,
    isPending,
    isSuccess,
  } = useSaveProfile({
    onError({details}) {
      if (details?.field) {
        setError(
          details.field,
          {message: `profiles.refusals.${details.reason}`},
          {shouldFocus: true},
        );
      }
    },
  });

  function finishEditing() {
    guardRef.current.allowExit();
    onSaved?.();
  }

  return {
    control,
    guardRef,
    isNew: !formState.defaultValues.handle,
    isDirty: formState.isDirty,
    // After a success, the form stays until the changed record is pulled.
    isSaving: isPending || isSuccess,
    errorMessage:
      error && !error.details?.field
        ? getRefusalMessage(error, 'profiles')
        : null,
    submitForm: handleSubmit((values) =>
      saveProfile(values, {onSuccess: finishEditing}),
    ),
  };
}
