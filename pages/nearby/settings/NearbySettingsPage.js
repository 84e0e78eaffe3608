import {ProfileGate} from '../../profiles/ProfileGate';
import {PresenceGate} from '../PresenceGate';
import {PresenceForm} from './PresenceForm';

export function NearbySettingsPage() {
  return (
    <ProfileGate>
      <PresenceGate>
        {(presence) => <PresenceForm presence={presence} />}
      </PresenceGate>
    </ProfileGate>
  );
}
