import {useRoute} from '@react-navigation/native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {PersonConfirmationSheet} from '../../friends/PersonConfirmationSheet';
import {SafetySheets} from '../../reports/SafetySheets';
import {useSafetyActions} from '../../reports/useSafetyActions';

export function ProfileActions({userId, isFriend}) {
  const {groupId} = useRoute().params;
  const removal = usePopup();
  const safety = useSafetyActions();
  const actions = [
    isFriend && {
      icon: 'account-minus-outline',
      label: translate('friends.removeFriendship.action'),
      onPress: () => removal.open(),
    },
    ...safety.listActions(userId, {kind: 'person', memberId: userId, groupId}),
  ].filter(Boolean);

  return (
    <>
      <ListCard>
        {actions.map(({label, ...rowProps}) => (
          <ListRow key={label} title={label} hasChevron={false} {...rowProps} />
        ))}
      </ListCard>
      {removal.isOpen && (
        <PersonConfirmationSheet
          functionName="removeFriendship"
          userId={userId}
          isDestructive
          onClose={removal.close}
        />
      )}
      <SafetySheets safety={safety} />
    </>
  );
}
