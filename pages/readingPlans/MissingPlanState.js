import {UnavailableState} from '../../components/states/UnavailableState';
import {FirstPullGate} from '../sync/FirstPullGate';

/** Replaces a plan that is deleted or has not reached this device yet. */
export function MissingPlanState() {
  return (
    <FirstPullGate collection="readingPlans">
      <UnavailableState testID="readingPlans.unavailable" />
    </FirstPullGate>
  );
}
