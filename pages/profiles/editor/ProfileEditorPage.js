import {ProfileForm} from './ProfileForm';

export function ProfileEditorPage({navigation}) {
  return <ProfileForm onSaved={navigation.goBack} />;
}
