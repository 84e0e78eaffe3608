import {useMemo} from 'react';

import {usePopup} from '../../../components/popups/usePopup';
import {useHasAllLogs, useStepHabitCount} from '../../../data/habitLogs';
import {useToday} from '../../../data/localTime';
import {getHabitDay} from '../../../logic/habits/habitDays';
import {summarizeProgress} from '../../../logic/habits/progress';
import {useServices} from '../../../services/ServicesContext';

/** `progress` is null until this device has all of the habit's logs. */
export function useHabitDetail({habit, counts}) {
  const {haptics} = useServices();
  const today = useToday();
  const hasAllLogs = useHasAllLogs();
  const {mutate: stepHabitCount} = useStepHabitCount();
  const daySheet = usePopup();
  const progress = useMemo(
    () => (hasAllLogs ? summarizeProgress({habit, counts, today}) : null),
    [hasAllLogs, habit, counts, today],
  );

  function getDay(date) {
    return getHabitDay({habit, date, count: counts[date], today});
  }

  function stepDay({date}, step) {
    haptics.triggerLightImpact();
    stepHabitCount({habit, date, step});
  }

  function editDay(day) {
    if (day.target > 1) {
      daySheet.open(day.date);
    } else {
      stepDay(day, day.isDone ? -1 : 1);
    }
  }

  return {today, progress, daySheet, getDay, stepDay, editDay};
}
