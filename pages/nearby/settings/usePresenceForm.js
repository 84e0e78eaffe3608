import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {mapSettingsSchema} from '@streamside/functions/domain/nearby';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';

import {useSaveMapPresence} from '../../../data/nearby';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';

const DEFAULT_SETTINGS = {
  visibility: 'friends',
  precision: 'approximate',
  cityName: '',
  churchName: '',
  isAge18OrOver: false,
};

export function usePresenceForm(presence) {
  const navigation = useNavigation();
  const guardRef = useRef(null);
  // The form keeps its layout while it closes, although `presence` has changed.
  const [isOptIn] = useState(!presence);
  const [movesPin, setMovesPin] = useState(false);
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(mapSettingsSchema),
    defaultValues: presence ?? DEFAULT_SETTINGS,
  });

  function closeForm() {
    guardRef.current.allowExit();
    navigation.popTo('Nearby');
  }

  function showFieldError({details: {field, reason} = {}}) {
    if (field) {
      setError(
        field,
        {message: `common.refusals.${reason}`},
        {shouldFocus: true},
      );
    }
  }

  const {
    mutate: savePresence,
    error,
    isPending,
    reset,
  } = useSaveMapPresence(presence, {onError: showFieldError});

  return {
    control,
    guardRef,
    isOptIn,
    movesPin,
    setMovesPin,
    isDirty: formState.isDirty || movesPin,
    isSaving: isPending,
    isLocationDenied: error?.details?.reason === 'location-denied',
    errorMessage:
      error && !error.details?.field
        ? getRefusalMessage(error, 'nearby')
        : null,
    clearError: reset,
    closeForm,
    submitForm: handleSubmit((settings) =>
      savePresence({settings, movesPin}, {onSuccess: closeForm}),
    ),
  };
}
