import {useOwnProfile} from '../../data/ownProfile';
import {ProfileForm} from './editor/ProfileForm';

/** Wraps a whole page, and shows the profile form instead until the member has a handle. */
export function ProfileGate({children}) {
  return useOwnProfile().handle ? children : <ProfileForm />;
}
