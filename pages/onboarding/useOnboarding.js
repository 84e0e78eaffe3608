import {zodResolver} from '@hookform/resolvers/zod';
import {useContext, useState} from 'react';
import {useForm} from 'react-hook-form';

import {useSaveOnboarding} from '../../data/firstRun';
import {useSelectedTimeZone} from '../../data/localTime';
import {useRequestNotificationPermission} from '../../data/notifications/permission';
import {useUserField} from '../../data/users';
import {onboardingSchema} from '../../logic/account/schemas';
import {StartRouteContext} from './StartRouteContext';

/** Holds the onboarding form and its current step. Nothing is saved before the last step. */
export function useOnboarding() {
  const setStartRouteName = useContext(StartRouteContext);
  const {mutate: saveOnboarding, isPending: isSaving} = useSaveOnboarding();
  const {mutate: requestPermission} = useRequestNotificationPermission();
  const [stepIndex, setStepIndex] = useState(0);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(onboardingSchema),
    defaultValues: {
      displayName: useUserField('displayName'),
      isFindable: useUserField('isFindable'),
      selectedTimeZone: useSelectedTimeZone(),
      morningReminderTime: useUserField('morningReminderTime'),
    },
  });

  const showNextStep = handleSubmit(() => setStepIndex(stepIndex + 1));

  // A refusal stays on the step once, where it is explained.
  function confirmMorningTime() {
    requestPermission(undefined, {
      onSettled(answer) {
        if (answer !== 'denied') {
          showNextStep();
        }
      },
    });
  }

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
    showNextStep,
    confirmMorningTime,
    startSnapshot: createFinishHandler('Snapshot'),
    skipSnapshot: createFinishHandler(null),
  };
}
