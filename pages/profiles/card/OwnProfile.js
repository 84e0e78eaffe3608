import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {LinkRow} from '../../../components/lists/LinkRow';
import {ListCard} from '../../../components/lists/ListCard';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {useShareProfile} from '../useShareProfile';
import {ProfileHeader} from './ProfileHeader';

export function OwnProfile({userId, profile}) {
  const shareProfile = useShareProfile();

  return (
    <Page
      footer={
        <Button
          icon="share-variant-outline"
          label={translate('profiles.share.action')}
          onPress={shareProfile}
        />
      }
      testID="profile.page">
      <ProfileHeader userId={userId} profile={profile} />
      <ListCard>
        <LinkRow
          routeName="ProfileEditor"
          icon="pencil-outline"
          title={translate('profiles.edit')}
        />
      </ListCard>
      <AppText variant="caption" align="center">
        {translate('profiles.ownCaption')}
      </AppText>
    </Page>
  );
}
