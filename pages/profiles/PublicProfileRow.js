import {LinkRow} from '../../components/lists/LinkRow';
import {AppText} from '../../components/text/AppText';
import {useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';

export function PublicProfileRow() {
  const profile = useUserField('profile');

  return (
    <LinkRow
      routeName="ProfileEditor"
      icon="at"
      title={translate('profiles.row.title')}
      subtitle={
        profile
          ? translate('profiles.handle', {handle: profile.handle})
          : translate('profiles.row.empty')
      }
      testID="settings.publicProfile">
      {Boolean(profile?.refusedName) && (
        <AppText variant="caption" color="error">
          {translate('profiles.row.refusedName', {name: profile.displayName})}
        </AppText>
      )}
    </LinkRow>
  );
}
