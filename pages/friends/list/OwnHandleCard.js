import {IconButton} from '../../../components/buttons/IconButton';
import {ListCard} from '../../../components/lists/ListCard';
import {useOwnProfile} from '../../../data/ownProfile';
import {useSession} from '../../../data/session/SessionContext';
import {useUpdateUser, useUserField} from '../../../data/users';
import {translate} from '../../../logic/localization/translate';
import {FindableRow} from '../../profiles/FindableRow';
import {MemberRow} from '../../profiles/MemberRow';
import {useShareProfile} from '../../profiles/useShareProfile';

export function OwnHandleCard() {
  const {userId} = useSession();
  const {handle} = useOwnProfile();
  const isFindable = useUserField('isFindable');
  const {mutate: updateUser} = useUpdateUser();
  const shareProfile = useShareProfile();

  return (
    <ListCard>
      <MemberRow
        userId={userId}
        subtitle={translate('profiles.handle', {handle})}
        trailing={
          <IconButton
            icon="share-variant-outline"
            color="primary"
            label={translate('profiles.share.action')}
            onPress={shareProfile}
          />
        }
      />
      <FindableRow
        value={isFindable}
        onChange={(value) => updateUser({isFindable: value})}
      />
    </ListCard>
  );
}
