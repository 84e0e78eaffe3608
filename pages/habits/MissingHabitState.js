import {DELETED_RETENTION_DAYS} from '@streamside/functions/domain/records';

import {UnavailableState} from '../../components/states/UnavailableState';
import {translate} from '../../logic/localization/translate';
import {FirstPullGate} from '../sync/FirstPullGate';

/** Replaces a habit that is deleted or has not reached this device yet. */
export function MissingHabitState() {
  return (
    <FirstPullGate collection="habits">
      <UnavailableState
        message={translate('habits.unavailableMessage', {
          count: DELETED_RETENTION_DAYS,
        })}
        testID="habits.unavailable"
      />
    </FirstPullGate>
  );
}
