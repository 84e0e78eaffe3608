import {useRef} from 'react';

import {useEditorForm} from '../../../components/forms/useEditorForm';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useSaveHabit} from '../../../data/habits';
import {habitSchema} from '../../../logic/habits/habitForm';
import {translate} from '../../../logic/localization/translate';

export function useHabitForm({habitId, defaultValues}) {
  const {showSnackbar} = useSnackbar();
  const scrollRef = useRef(null);
  const form = useEditorForm({
    schema: habitSchema,
    defaultValues,
    mutation: useSaveHabit(),
    getVariables: (formValues) => ({...formValues, habitId}),
    onSaved({name}) {
      if (!habitId) {
        showSnackbar({message: translate('habits.editor.created', {name})});
      }
    },
    // An invalid text field scrolls into view by taking the focus; the weekdays cannot.
    onInvalid(errors) {
      if (!errors.name && !errors.lifeArea) {
        scrollRef.current.scrollToEnd();
      }
    },
  });

  function applySuggestion({name, discipline}) {
    form.setValue('name', name, {shouldDirty: true, shouldValidate: true});
    form.setValue('discipline', discipline, {shouldDirty: true});
  }

  return {...form, scrollRef, applySuggestion};
}
