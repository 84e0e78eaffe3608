import {Button} from '../../../components/buttons/Button';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {DeletionSheet} from './DeletionSheet';

/** Offers deletion to someone who declines consent, and so cannot reach Settings. */
export function DeleteAccountButton() {
  const confirmation = usePopup();

  return (
    <>
      <Button
        label={translate('ownData.deletion.title')}
        variant="destructiveText"
        onPress={() => confirmation.open()}
      />
      {confirmation.isOpen && <DeletionSheet onClose={confirmation.close} />}
    </>
  );
}
