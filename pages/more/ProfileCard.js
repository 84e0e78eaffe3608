import {LinkRow} from '../../components/lists/LinkRow';
import {ListCard} from '../../components/lists/ListCard';
import {useSession} from '../../data/session/SessionContext';
import {useCurrentTheme} from '../../data/themes';
import {useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {OwnAvatar} from '../media/OwnAvatar';

export function ProfileCard() {
  const {email} = useSession();
  const displayName = useUserField('displayName');
  const theme = useCurrentTheme();

  return (
    <ListCard>
      <LinkRow
        routeName="Settings"
        leading={<OwnAvatar size={56} />}
        title={displayName}
        subtitle={
          theme
            ? translate('more.theme', {
                name: theme.name,
                verseRef: theme.verseRef,
              })
            : email
        }
        testID="more.profile"
      />
    </ListCard>
  );
}
