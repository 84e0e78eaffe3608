import {zodResolver} from '@hookform/resolvers/zod';
import {useContext, useState} from 'react';
import {useForm} from 'react-hook-form';

import {useSaveOnboarding} from '../../data/account';
import {useSelectedTimeZone} from '../../data/localTime';
import {useUserField} from '../../data/users';
import {onboardingSchema} from '../../logic/account/schemas';
import {StartRouteContext} from './StartRouteContext';

/** Holds the onboarding form and its current step. Nothing is saved before the last step. */
export function useOnboarding() {
  const setStartRouteName = useContext(StartRouteContext);
  const {mutate: saveOnboarding, isPending: isSaving} = useSaveOnboarding();
  const [stepIndex, setStepIndex] = useState(0);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(onboardingSchema),
    defaultValues: {
      displayName: useUserField('displayName'),
      selectedTimeZone: useSelectedTimeZone(),
      morningReminderTime: useUserField('morningReminderTime'),
    },
  });

  function createFinishHandler(startRouteName) {
    return handleSubmit((values) => {
      setStartRouteName(startRouteName);
      saveOnboarding(values);
    });
  }

  return {
    control,
    stepIndex,
    isSaving,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    showNextStep: handleSubmit(() => setStepIndex(stepIndex + 1)),
    startSnapshot: createFinishHandler('Snapshot'),
    skipSnapshot: createFinishHandler(null),
  };
}
