import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {MenuButton} from '../../../components/popups/MenuButton';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {getProgress} from '../../../logic/readingPlans/progress';
import {MarkEarlierSheet} from './MarkEarlierSheet';
import {RenameSheet} from './RenameSheet';

/** Renders the header's menu and the sheets that it opens. */
export function PlanActions({plan, days, onSave, onDelete}) {
  const {value: sheet, open, close} = usePopup();
  const actions = [
    getProgress(days).nextDay && {
      label: translate('readingPlans.markEarlier.action'),
      subtitle: translate('readingPlans.markEarlier.hint'),
      icon: 'check-all',
      onPress: () => open('markEarlier'),
      testID: 'planDetail.menu.markEarlier',
    },
    {
      label: translate('readingPlans.actions.rename'),
      icon: 'pencil-outline',
      onPress: () => open('rename'),
    },
    {
      label: translate('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => open('delete'),
    },
  ];

  function confirmDeletion() {
    close();
    onDelete();
  }

  return (
    <>
      <MenuButton
        label={translate('readingPlans.actions.menu')}
        title={plan.name}
        actions={actions}
        testID="planDetail.menu"
      />
      {sheet === 'markEarlier' && getProgress(days).nextDay && (
        <MarkEarlierSheet days={days} onSave={onSave} onClose={close} />
      )}
      {sheet === 'rename' && <RenameSheet plan={plan} onClose={close} />}
      <ConfirmationSheet
        isOpen={sheet === 'delete'}
        title={translate('readingPlans.actions.deleteTitle')}
        message={translate('readingPlans.actions.deleteMessage', {
          name: plan.name,
        })}
        confirmLabel={translate('readingPlans.actions.deleteConfirm')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={close}
        testID="planDetail.deleteSheet"
      />
    </>
  );
}
