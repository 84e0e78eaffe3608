import {LinkRow} from '../../../components/lists/LinkRow';
import {useBlockedUserIds} from '../../../data/blocks';
import {translate} from '../../../logic/localization/translate';

export function BlockedPeopleRow() {
  const blockedCount = useBlockedUserIds().length;

  return (
    <LinkRow
      routeName="BlockedPeople"
      icon="account-cancel-outline"
      title={translate('friends.blocked.title')}
      value={blockedCount > 0 ? blockedCount : undefined}
      testID="settings.blockedPeople"
    />
  );
}
