import {useCallback} from 'react';

import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useStepHabitCount} from '../../../data/habitLogs';
import {translate} from '../../../logic/localization/translate';

/**
 * Returns a stable function that adds `step` to the count of `day`. With
 * `offersUndo`, completing a habit shows a snackbar that can revert the step.
 */
export function useCheckOff({offersUndo}) {
  const {mutate: stepHabitCount} = useStepHabitCount();
  const {showSnackbar} = useSnackbar();

  return useCallback(
    ({habit, day: {date, target}, step}) => {
      function offerUndo(log) {
        if (offersUndo && log.count === target) {
          showSnackbar({
            message: translate('habits.today.completed', {name: habit.name}),
            actionLabel: translate('common.undo'),
            onAction: () => stepHabitCount({habit, date, step: -step}),
          });
        }
      }
      stepHabitCount({habit, date, step}, {onSuccess: offerUndo});
    },
    [offersUndo, showSnackbar, stepHabitCount],
  );
}
