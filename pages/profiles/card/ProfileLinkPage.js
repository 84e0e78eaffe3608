import {handleSchema} from '@streamside/functions/domain/profiles';

import {useOwnProfile} from '../../../data/ownProfile';
import {usePeopleSearch} from '../../../data/peopleSearch';
import {useSession} from '../../../data/session/SessionContext';
import {MissingProfile} from './MissingProfile';
import {ProfileView} from './ProfileView';

export function ProfileLinkPage({route: {params}}) {
  const {userId: ownId} = useSession();
  const ownProfile = useOwnProfile();
  const search = usePeopleSearch(params.handle);
  const {data: handle = null} = handleSchema.safeParse(params.handle);
  const person = [{...ownProfile, userId: ownId}, ...(search.data ?? [])].find(
    (candidate) => candidate.handle === handle,
  );

  return person ? (
    <ProfileView key={person.userId} userId={person.userId} />
  ) : (
    <MissingProfile query={search} />
  );
}
