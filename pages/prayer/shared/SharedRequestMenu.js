import {useNavigation} from '@react-navigation/native';
import {isModerator} from '@streamside/functions/domain/groups';

import {MenuButton} from '../../../components/popups/MenuButton';
import {usePopup} from '../../../components/popups/usePopup';
import {useMyGroups} from '../../../data/groups';
import {translate} from '../../../logic/localization/translate';
import {SafetySheets} from '../../reports/SafetySheets';
import {useSafetyActions} from '../../reports/useSafetyActions';
import {FunctionConfirmationSheet} from '../../sync/FunctionConfirmationSheet';
import {useStepBackAction} from './useStepBackAction';

export function SharedRequestMenu({request}) {
  const navigation = useNavigation();
  const {data: groups = []} = useMyGroups();
  const stepBackAction = useStepBackAction(request);
  const removalSheet = usePopup();
  const safety = useSafetyActions();
  const removalActions = groups
    .filter(({id, role}) => request.groupIds.includes(id) && isModerator(role))
    .map((group) => ({
      icon: 'shield-remove-outline',
      label: translate('sharedPrayer.removal.action', {name: group.name}),
      isDestructive: true,
      onPress: () => removalSheet.open(group),
    }));
  const actions = [
    request.status === 'answered' &&
      stepBackAction && {...stepBackAction, icon: 'undo-variant'},
    ...removalActions,
    ...safety.listActions(request.addedById, {
      kind: 'prayer',
      ownerId: request.addedById,
      requestId: request.id,
      groupId: request.groupIds[0],
    }),
  ];

  return (
    <>
      <MenuButton
        label={translate('prayer.actions.menu')}
        title={request.title}
        actions={actions}
        testID="sharedPrayer.menu"
      />
      {removalSheet.isOpen && (
        <FunctionConfirmationSheet
          feature="sharedPrayer"
          functionName="removeGroupPrayer"
          textKey="removal"
          input={{
            groupId: removalSheet.value.id,
            ownerId: request.addedById,
            requestId: request.id,
          }}
          values={{name: removalSheet.value.name}}
          isDestructive
          onClose={removalSheet.close}
          onSuccess={() => navigation.goBack()}
        />
      )}
      <SafetySheets safety={safety} />
    </>
  );
}
