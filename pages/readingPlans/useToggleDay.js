import {useCallback} from 'react';

import {useSnackbar} from '../../components/popups/useSnackbar';
import {useSetDayRead} from '../../data/readingPlans';
import {translate} from '../../logic/localization/translate';
import {listUnreadDays} from '../../logic/readingPlans/progress';

/**
 * Returns a stable `toggleDay(day, onSaved)`. With `offersUndo`, marking a day read shows
 * a snackbar that can revert it.
 */
export function useToggleDay({plan, days, offersUndo}) {
  const {mutate: setDayRead} = useSetDayRead(plan.id);
  const {showSnackbar} = useSnackbar();
  const {name} = plan;
  const hasOneUnreadDay = listUnreadDays(days).length === 1;

  return useCallback(
    ({id: dayId, number, readDate}, onSaved) => {
      const isRead = !readDate;
      function handleSuccess() {
        onSaved?.();
        if (isRead && offersUndo) {
          showSnackbar({
            message: hasOneUnreadDay
              ? translate('readingPlans.day.finishedPlan', {name})
              : translate('readingPlans.day.marked', {number}),
            actionLabel: translate('common.undo'),
            onAction: () => setDayRead({dayId, isRead: false}),
          });
        }
      }
      setDayRead({dayId, isRead}, {onSuccess: handleSuccess});
    },
    [hasOneUnreadDay, name, offersUndo, setDayRead, showSnackbar],
  );
}
