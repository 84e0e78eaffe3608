import {useNavigation} from '@react-navigation/native';
import {DELETED_RETENTION_DAYS} from '@streamside/functions/domain/records';

import {IconButton} from '../../../components/buttons/IconButton';
import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {MenuButton} from '../../../components/popups/MenuButton';
import {usePopup} from '../../../components/popups/usePopup';
import {useSetHabitState} from '../../../data/habits';
import {getHabitState} from '../../../logic/habits/habitState';
import {translate} from '../../../logic/localization/translate';

/** Renders the header's edit button and the menu that pauses, archives or deletes. */
export function HabitActions({habit, onDelete}) {
  const navigation = useNavigation();
  const {mutate: setState} = useSetHabitState(habit);
  const confirmation = usePopup();
  const state = getHabitState(habit);
  const actions = [
    state === 'active' && {
      label: translate('habits.actions.pause'),
      subtitle: translate('habits.actions.pauseHint'),
      icon: 'pause-circle-outline',
      onPress: () => setState('paused'),
      testID: 'habitDetail.menu.pause',
    },
    state !== 'archived' && {
      label: translate('habits.actions.archive'),
      subtitle: translate('habits.actions.archiveHint'),
      icon: 'archive-outline',
      onPress: () => setState('archived'),
      testID: 'habitDetail.menu.archive',
    },
    {
      label: translate('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmation.open,
      testID: 'habitDetail.menu.delete',
    },
  ];

  function confirmDeletion() {
    confirmation.close();
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={translate('habits.editor.editTitle')}
        onPress={() => navigation.navigate('HabitEditor', {habitId: habit.id})}
        testID="habitDetail.editButton"
      />
      <MenuButton
        label={translate('habits.actions.menu')}
        title={habit.name}
        actions={actions}
        testID="habitDetail.menu"
      />
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        title={translate('habits.actions.deleteTitle')}
        message={translate('habits.actions.deleteMessage', {
          name: habit.name,
          count: DELETED_RETENTION_DAYS,
        })}
        confirmLabel={translate('habits.actions.deleteConfirm')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={confirmation.close}
        testID="habitDetail.deleteSheet"
      />
    </>
  );
}
