import {ListRow} from '../../components/lists/ListRow';
import {usePopup} from '../../components/popups/usePopup';
import {translate} from '../../logic/localization/translate';
import {SignOutSheet} from '../account/SignOutSheet';

export function SignOutRow() {
  const confirmation = usePopup();

  return (
    <>
      <ListRow
        icon="logout"
        title={translate('account.signOut.action')}
        isDestructive
        hasChevron={false}
        onPress={() => confirmation.open()}
        testID="settings.signOut"
      />
      {confirmation.isOpen && <SignOutSheet onClose={confirmation.close} />}
    </>
  );
}
