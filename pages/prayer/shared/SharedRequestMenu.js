import {isModerator} from '@streamside/functions/domain/groups';

import {IconButton} from '../../../components/buttons/IconButton';
import {ActionSheet} from '../../../components/popups/ActionSheet';
import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {useMyGroups} from '../../../data/groups';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';
import {BlockSheet} from '../../friends/BlockSheet';
import {createBlockAction} from '../../friends/createBlockAction';
import {createReportAction} from '../../reports/createReportAction';
import {ReportSheet} from '../../reports/ReportSheet';
import {useStepBackAction} from './useStepBackAction';

/** `removal` is the mutation that `onRemove(group)` starts. */
export function SharedRequestMenu({request, removal, onRemove}) {
  const {data: groups = []} = useMyGroups();
  const stepBackAction = useStepBackAction(request);
  const menu = usePopup();
  const removalSheet = usePopup();
  const reportSheet = usePopup();
  const blockSheet = usePopup();
  const removalActions = groups
    .filter(({id, role}) => request.groupIds.includes(id) && isModerator(role))
    .map((group) => ({
      icon: 'shield-remove-outline',
      label: translate('sharedPrayer.removal.action', {name: group.name}),
      isDestructive: true,
      onPress() {
        removal.reset();
        removalSheet.open(group);
      },
    }));
  const actions = [
    request.status === 'answered' &&
      stepBackAction && {...stepBackAction, icon: 'undo-variant'},
    ...removalActions,
    createReportAction(() =>
      reportSheet.open({
        kind: 'prayer',
        ownerId: request.addedById,
        requestId: request.id,
        groupId: request.groupIds[0],
      }),
    ),
    createBlockAction(() => blockSheet.open()),
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={translate('prayer.actions.menu')}
        onPress={() => menu.open()}
        testID="sharedPrayer.menuButton"
      />
      <ActionSheet
        isOpen={menu.isOpen}
        title={request.title}
        actions={actions.filter(Boolean)}
        onClose={menu.close}
        testID="sharedPrayer.menu"
      />
      {removalSheet.isOpen && (
        <ConfirmationSheet
          title={translate('sharedPrayer.removal.title')}
          message={translate('sharedPrayer.removal.message', {
            name: removalSheet.value.name,
          })}
          confirmLabel={translate('sharedPrayer.removal.confirm')}
          isDestructive
          isLoading={removal.isPending}
          error={removal.error && getRefusalMessage(removal.error, 'groups')}
          onConfirm={() => onRemove(removalSheet.value)}
          onClose={removalSheet.close}
          testID="sharedPrayer.removalSheet"
        />
      )}
      {reportSheet.isOpen && (
        <ReportSheet target={reportSheet.value} onClose={reportSheet.close} />
      )}
      {blockSheet.isOpen && (
        <BlockSheet userId={request.addedById} onClose={blockSheet.close} />
      )}
    </>
  );
}
