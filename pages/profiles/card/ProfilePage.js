import {ProfileView} from './ProfileView';

export function ProfilePage({route: {params}}) {
  return <ProfileView key={params.userId} userId={params.userId} />;
}
