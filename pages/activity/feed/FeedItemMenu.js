import {ActionSheet} from '../../../components/popups/ActionSheet';
import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useWithdrawActivity} from '../../../data/activities';
import {useSession} from '../../../data/session/SessionContext';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';
import {SafetySheets} from '../../reports/SafetySheets';
import {useSafetyActions} from '../../reports/useSafetyActions';

/** Renders the actions on the feed item that is the value of the popup `menu`. */
export function FeedItemMenu({menu}) {
  const {userId} = useSession();
  const {showSnackbar} = useSnackbar();
  const withdrawal = useWithdrawActivity();
  const withdrawalSheet = usePopup();
  const safety = useSafetyActions();

  function listActions({ownerId, activityId}) {
    if (ownerId !== userId) {
      return safety.listActions(ownerId, {
        kind: 'activity',
        ownerId,
        activityId,
      });
    }
    return [
      {
        icon: 'eye-off-outline',
        label: translate('activity.withdraw.action'),
        isDestructive: true,
        onPress() {
          withdrawal.reset();
          withdrawalSheet.open(activityId);
        },
      },
    ];
  }

  function handleWithdrawn() {
    withdrawalSheet.close();
    showSnackbar({message: translate('activity.withdraw.done')});
  }

  return (
    <>
      {menu.isOpen && (
        <ActionSheet
          title={menu.value.title || translate('activity.post')}
          actions={listActions(menu.value)}
          onClose={menu.close}
          testID="activity.menu"
        />
      )}
      <ConfirmationSheet
        isOpen={withdrawalSheet.isOpen}
        title={translate('activity.withdraw.title')}
        message={translate('activity.withdraw.message')}
        confirmLabel={translate('activity.withdraw.action')}
        isDestructive
        isLoading={withdrawal.isPending}
        error={
          withdrawal.error && getRefusalMessage(withdrawal.error, 'activity')
        }
        onConfirm={() =>
          withdrawal.mutate(
            {id: withdrawalSheet.value},
            {onSuccess: handleWithdrawn},
          )
        }
        onClose={withdrawalSheet.close}
        testID="activity.withdrawalSheet"
      />
      <SafetySheets safety={safety} />
    </>
  );
}
