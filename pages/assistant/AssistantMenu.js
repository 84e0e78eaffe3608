import {MenuButton} from '../../components/popups/MenuButton';
import {usePopup} from '../../components/popups/usePopup';
import {translate} from '../../logic/localization/translate';
import {FunctionConfirmationSheet} from '../sync/FunctionConfirmationSheet';
import {ConsentSheet} from './ConsentSheet';
import {HelpSheet} from './help/HelpSheet';

export function AssistantMenu({status, canClear, onCleared}) {
  const helpSheet = usePopup();
  const consentSheet = usePopup();
  const clearSheet = usePopup();
  const actions = [
    {
      icon: 'lifebuoy',
      label: translate('assistant.help.open'),
      onPress: helpSheet.open,
    },
    status?.isAvailable && {
      icon: 'shield-lock-outline',
      label: translate('assistant.consent.title'),
      onPress: consentSheet.open,
    },
    canClear && {
      icon: 'delete-outline',
      label: translate('assistant.menu.clear'),
      isDestructive: true,
      onPress: clearSheet.open,
    },
  ];

  return (
    <>
      <MenuButton
        label={translate('assistant.menu.title')}
        actions={actions}
        testID="assistant.menu"
      />
      {helpSheet.isOpen && <HelpSheet onClose={helpSheet.close} />}
      {consentSheet.isOpen && (
        <ConsentSheet status={status} onClose={consentSheet.close} />
      )}
      {clearSheet.isOpen && (
        <FunctionConfirmationSheet
          feature="assistant"
          functionName="clearAssistantHistory"
          isDestructive
          onSuccess={onCleared}
          onClose={clearSheet.close}
        />
      )}
    </>
  );
}
