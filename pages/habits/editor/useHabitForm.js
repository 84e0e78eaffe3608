import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';

import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useSaveHabit} from '../../../data/habits';
import {habitSchema} from '../../../logic/habits/habitForm';
import {translate} from '../../../logic/localization/translate';

export function useHabitForm({habitId, defaultValues}) {
  const navigation = useNavigation();
  const {showSnackbar} = useSnackbar();
  const {mutate: saveHabit, isPending, isSuccess} = useSaveHabit();
  const guardRef = useRef(null);
  const scrollRef = useRef(null);
  // Fixed at opening: an edit that arrives from another device is not this form's change.
  const [initialValues] = useState(defaultValues);
  const {control, formState, handleSubmit, setValue} = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(habitSchema),
  });
  const {isDirty, isSubmitting} = formState;

  function applySuggestion({name, discipline}) {
    setValue('name', name, {shouldDirty: true, shouldValidate: true});
    setValue('discipline', discipline, {shouldDirty: true});
  }

  function exitEditor({name}) {
    guardRef.current.allowExit();
    navigation.goBack();
    if (!habitId) {
      showSnackbar({message: translate('habits.editor.created', {name})});
    }
  }

  function saveValues(values) {
    saveHabit({habitId, initialValues, values}, {onSuccess: exitEditor});
  }

  // An invalid text field scrolls into view by taking the focus; the weekdays cannot.
  function revealDaysError(errors) {
    if (!errors.name && !errors.lifeArea) {
      scrollRef.current.scrollToEnd();
    }
  }

  return {
    control,
    guardRef,
    scrollRef,
    isDirty,
    // Stays set during the exit transition, so a second tap saves no duplicate.
    isSaving: isSubmitting || isPending || isSuccess,
    applySuggestion,
    submitForm: handleSubmit(saveValues, revealDaysError),
  };
}
