import {useNavigation} from '@react-navigation/native';
import {DELETED_RETENTION_DAYS} from '@streamside/functions/domain/records';

import {IconButton} from '../../../components/buttons/IconButton';
import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {MenuButton} from '../../../components/popups/MenuButton';
import {usePopup} from '../../../components/popups/usePopup';
import {useArchivePrayerRequest} from '../../../data/prayerRequests';
import {translate} from '../../../logic/localization/translate';

/** Renders the header's edit button and the menu that archives or deletes. */
export function RequestActions({request, onDelete}) {
  const navigation = useNavigation();
  const {mutate: archiveRequest} = useArchivePrayerRequest();
  const confirmation = usePopup();
  const archiveAction = {
    label: translate('prayer.actions.archive'),
    subtitle: translate('prayer.actions.archiveHint'),
    icon: 'archive-outline',
    onPress: () => archiveRequest(request.id),
    testID: 'prayerDetail.menu.archive',
  };
  const deleteAction = {
    label: translate('common.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmation.open,
    testID: 'prayerDetail.menu.delete',
  };

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={translate('prayer.editor.editTitle')}
        onPress={() =>
          navigation.navigate('PrayerEditor', {requestId: request.id})
        }
        testID="prayerDetail.editButton"
      />
      <MenuButton
        label={translate('prayer.actions.menu')}
        title={request.title}
        actions={[request.status !== 'archived' && archiveAction, deleteAction]}
        testID="prayerDetail.menu"
      />
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        title={translate('prayer.actions.deleteTitle')}
        message={translate('prayer.actions.deleteMessage', {
          title: request.title,
          days: DELETED_RETENTION_DAYS,
        })}
        confirmLabel={translate('prayer.actions.deleteConfirm')}
        isDestructive
        onConfirm={onDelete}
        onClose={confirmation.close}
        testID="prayerDetail.deleteSheet"
      />
    </>
  );
}
