import {memo} from 'react';

import {useIsLogAwaitingRetry} from '../../../data/habitLogs';
import {HabitRow} from '../HabitRow';
import {CheckOffControl} from './CheckOffControl';
import {useHabitCaption} from './useHabitCaption';

/** Memoized, so that a check-off renders no other habit's row. */
export const TodayHabitRow = memo(({habit, day, onStep}) => {
  const caption = useHabitCaption(habit);
  const hasPendingLog = useIsLogAwaitingRetry(habit.id, day.date);
  const testID = `today.habit.${habit.id}`;

  return (
    <HabitRow
      habit={habit}
      subtitle={caption.text}
      subtitleColor={caption.color}
      hasPendingLog={hasPendingLog}
      trailing={
        <CheckOffControl
          name={habit.name}
          day={day}
          onStep={(step) => onStep({habit, day, step})}
          testID={testID}
        />
      }
      testID={testID}
    />
  );
});
