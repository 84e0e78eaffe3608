import {UnavailableState} from '../../components/states/UnavailableState';
import {FirstPullGate} from '../sync/FirstPullGate';

/** Replaces a habit that is deleted or has not reached this device yet. */
export function MissingHabitState() {
  return (
    <FirstPullGate collection="habits">
      <UnavailableState testID="habits.unavailable" />
    </FirstPullGate>
  );
}
