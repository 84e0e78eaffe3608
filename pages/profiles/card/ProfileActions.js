import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {BlockSheet} from '../../friends/BlockSheet';
import {createBlockAction} from '../../friends/createBlockAction';
import {PersonConfirmationSheet} from '../../friends/PersonConfirmationSheet';

export function ProfileActions({userId, isFriend, isBlocked}) {
  const removal = usePopup();
  const block = usePopup();
  const actions = [
    isFriend && {
      icon: 'account-minus-outline',
      label: translate('friends.removeFriendship.action'),
      onPress: () => removal.open(),
    },
    !isBlocked && createBlockAction(() => block.open()),
  ].filter(Boolean);

  return (
    <>
      {actions.length > 0 && (
        <ListCard>
          {actions.map(({label, ...rowProps}) => (
            <ListRow
              key={label}
              title={label}
              hasChevron={false}
              {...rowProps}
            />
          ))}
        </ListCard>
      )}
      {removal.isOpen && (
        <PersonConfirmationSheet
          functionName="removeFriendship"
          userId={userId}
          isDestructive
          onClose={removal.close}
        />
      )}
      {block.isOpen && <BlockSheet userId={userId} onClose={block.close} />}
    </>
  );
}
