import {useNavigation} from '@react-navigation/native';

import {Button} from '../../../../components/buttons/Button';
import {IconButton} from '../../../../components/buttons/IconButton';
import {Row} from '../../../../components/layout/Row';
import {usePopup} from '../../../../components/popups/usePopup';
import {useFunctionMutation} from '../../../../data/backend/useFunctionMutation';
import {translate} from '../../../../logic/localization/translate';
import {ConfirmationDialog} from '../../layout/ConfirmationDialog';
import {Dialog} from '../../layout/Dialog';
import {pickFormFields} from '../contentItems';
import {CONTENT_KINDS} from '../contentKinds';

/** Renders the header's icon buttons and their dialogs. */
export function ItemActions({item, editor, actions, isDisabled}) {
  const navigation = useNavigation();
  const dialog = usePopup();
  const unpublishMutation = useFunctionMutation('unpublishContent');
  const deleteMutation = useFunctionMutation('deleteContent');
  const {fields, target} = editor;
  const isStored = item.status !== 'new';
  const openDialogName = dialog.isOpen && dialog.value;
  const buttons = [
    {
      name: 'discard',
      icon: 'undo-variant',
      isShown: editor.isDirty,
      onPress: () => dialog.open('discard'),
    },
    {
      name: 'restore',
      icon: 'history',
      isShown: item.status === 'changed' && !editor.isDirty,
      onPress: () =>
        editor.form.reset(pickFormFields(item.collection, item.published)),
    },
    {
      name: 'duplicate',
      icon: 'content-copy',
      isShown: isStored,
      onPress: actions.duplicateItem,
    },
    {
      name: 'unpublish',
      icon: 'eye-off-outline',
      isShown: Boolean(item.published),
      onPress: actions.handleDraftSubmit(() => dialog.open('unpublish')),
    },
    {
      name: 'delete',
      icon: 'delete-outline',
      isShown: isStored,
      onPress: () => dialog.open('delete'),
    },
  ];

  function discardChanges() {
    editor.loadServerVersion();
    dialog.close();
  }

  function leaveDeletedItem() {
    editor.deleteUnsavedWork();
    navigation.popTo(CONTENT_KINDS[item.collection].listRoute);
  }

  return (
    <>
      <Row gap={0}>
        {buttons
          .filter(({isShown}) => isShown)
          .map(({name, icon, onPress}) => (
            <div key={name} title={translate(`editor.form.${name}`)}>
              <IconButton
                icon={icon}
                size={22}
                color="onSurfaceVariant"
                label={translate(`editor.form.${name}`)}
                isDisabled={isDisabled}
                onPress={onPress}
              />
            </div>
          ))}
      </Row>
      {openDialogName === 'discard' && (
        <Dialog
          title={translate('editor.form.discardTitle')}
          message={translate('editor.form.discardMessage')}
          onClose={dialog.close}
          actions={
            <Button
              label={translate('editor.form.discard')}
              variant="destructive"
              isCompact
              onPress={discardChanges}
            />
          }
        />
      )}
      {openDialogName === 'unpublish' && (
        <ConfirmationDialog
          textKey="unpublish"
          mutation={unpublishMutation}
          input={{...target, fields}}
          onSuccess={({revision}) => editor.markSaved({revision, fields})}
          onClose={dialog.close}
        />
      )}
      {openDialogName === 'delete' && (
        <ConfirmationDialog
          textKey="delete"
          mutation={deleteMutation}
          input={target}
          isDestructive
          onSuccess={leaveDeletedItem}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
