import {Button} from '../../components/buttons/Button';
import {usePopup} from '../../components/popups/usePopup';
import {useDisplayName} from '../../data/profiles';
import {translate} from '../../logic/localization/translate';
import {PersonConfirmationSheet} from './PersonConfirmationSheet';

export function UnblockButton({userId, ...buttonProps}) {
  const name = useDisplayName(userId);
  const confirmation = usePopup();

  return (
    <>
      <Button
        label={translate('friends.unblockUser.confirm')}
        aria-label={translate('friends.unblockUser.label', {name})}
        variant="tonal"
        onPress={() => confirmation.open()}
        {...buttonProps}
      />
      {confirmation.isOpen && (
        <PersonConfirmationSheet
          functionName="unblockUser"
          userId={userId}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
