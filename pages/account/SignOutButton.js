import {Button} from '../../components/buttons/Button';
import {usePopup} from '../../components/popups/usePopup';
import {translate} from '../../logic/localization/translate';
import {SignOutSheet} from './SignOutSheet';

export function SignOutButton() {
  const confirmation = usePopup();

  return (
    <>
      <Button
        label={translate('account.signOut.action')}
        variant="text"
        onPress={() => confirmation.open()}
      />
      {confirmation.isOpen && <SignOutSheet onClose={confirmation.close} />}
    </>
  );
}
