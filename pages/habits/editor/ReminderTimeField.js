import {useController} from 'react-hook-form';

import {DateTimeField} from '../../../components/inputs/DateTimeField';
import {ListCard} from '../../../components/lists/ListCard';
import {SwitchRow} from '../../../components/lists/SwitchRow';
import {useRequestNotificationPermission} from '../../../data/notifications/permission';
import {translate} from '../../../logic/localization/translate';
import {MutedKindNotice} from '../../notifications/MutedKindNotice';
import {
  BLOCKED_PERMISSIONS,
  PermissionNotice,
} from '../../notifications/PermissionNotice';

const DEFAULT_TIME = '08:00';

export function ReminderTimeField({control}) {
  const {field} = useController({control, name: 'reminderTime'});
  const {mutate: requestPermission} = useRequestNotificationPermission();
  const hasTime = Boolean(field.value);

  function setIsEnabled(isEnabled) {
    field.onChange(isEnabled ? DEFAULT_TIME : null);
    if (isEnabled) {
      requestPermission();
    }
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="bell-outline"
          title={translate('notifications.habitSwitch')}
          subtitle={translate('notifications.habitSwitchSubtitle')}
          value={hasTime}
          onChange={setIsEnabled}
          testID="habitEditor.reminderSwitch"
        />
      </ListCard>
      {hasTime && (
        <>
          <DateTimeField
            mode="time"
            label={translate('notifications.habitTime')}
            value={field.value}
            onChange={field.onChange}
            testID="habitEditor.reminderTime"
          />
          <PermissionNotice permissions={BLOCKED_PERMISSIONS} />
          <MutedKindNotice field="notifiesHabits" />
        </>
      )}
    </>
  );
}
