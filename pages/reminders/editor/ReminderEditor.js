import {Keyboard} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {GuardedSheet} from '../../../components/popups/GuardedSheet';
import {Sheet} from '../../../components/popups/Sheet';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {MutedKindNotice} from '../../notifications/MutedKindNotice';
import {
  BLOCKED_PERMISSIONS,
  PermissionNotice,
} from '../../notifications/PermissionNotice';
import {DueFields} from './DueFields';
import {PriorityField} from './PriorityField';
import {RepeatField} from './RepeatField';
import {RequestField} from './RequestField';
import {RequestPicker} from './RequestPicker';
import {TitleField} from './TitleField';
import {useReminderForm} from './useReminderForm';

/** Edits `reminder`, or creates one, for the prayer `request` if given. Mount it only while open. */
export function ReminderEditor({reminder, request, onClose}) {
  const {control, isDirty, isSaving, linkRequest, submitForm} = useReminderForm(
    {reminder, request, onSaved: onClose},
  );
  const requestPicker = usePopup();

  function openRequestPicker() {
    Keyboard.dismiss();
    requestPicker.open();
  }

  function selectRequest(selectedRequest) {
    linkRequest(selectedRequest);
    requestPicker.close();
  }

  return (
    <>
      <GuardedSheet
        title={translate(
          reminder ? 'reminders.editor.editTitle' : 'reminders.add',
        )}
        hasUnsavedChanges={isDirty}
        onClose={onClose}
        footer={
          <Button
            label={translate(
              reminder ? 'common.save' : 'reminders.editor.create',
            )}
            isLoading={isSaving}
            onPress={submitForm}
            testID="reminderEditor.saveButton"
          />
        }
        testID="reminderEditor">
        <TitleField
          control={control}
          placeholder={translate('reminders.editor.titlePlaceholder')}
        />
        <DueFields control={control} />
        <RepeatField control={control} />
        <PriorityField control={control} />
        <RequestField control={control} onChoose={openRequestPicker} />
        <PermissionNotice permissions={BLOCKED_PERMISSIONS} />
        <MutedKindNotice field="notifiesReminders" />
      </GuardedSheet>
      <Sheet
        isOpen={requestPicker.isOpen}
        title={translate('reminders.link.choose')}
        isScrollable={false}
        onClose={requestPicker.close}
        testID="requestPicker">
        <RequestPicker onSelect={selectRequest} />
      </Sheet>
    </>
  );
}
