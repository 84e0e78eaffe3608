import {usePopup} from '../../../components/popups/usePopup';
import {Notice} from '../../../components/states/Notice';
import {useDisplayName} from '../../../data/profiles';
import {translate} from '../../../logic/localization/translate';
import {FunctionConfirmationSheet} from '../../sync/FunctionConfirmationSheet';
import {useExpiryDate} from './useExpiryDate';

export function SentOfferNotice({handoff}) {
  const name = useDisplayName(handoff.toId);
  const date = useExpiryDate(handoff);
  const popup = usePopup();

  return (
    <>
      <Notice
        tone="info"
        icon="account-switch-outline"
        message={translate('groups.handoff.sent', {name, date})}
        actionLabel={translate('groups.cancelHandoff.confirm')}
        onAction={popup.open}
        testID="sentOffer"
      />
      {popup.isOpen && (
        <FunctionConfirmationSheet
          feature="groups"
          functionName="cancelHandoff"
          input={{groupId: handoff.groupId, handoffId: handoff.id}}
          values={{name}}
          cancelLabel={translate('groups.cancelHandoff.keep')}
          onClose={popup.close}
        />
      )}
    </>
  );
}
