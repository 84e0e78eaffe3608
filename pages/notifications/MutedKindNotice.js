import {Notice} from '../../components/states/Notice';
import {useUpdateUser, useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';

/** Offers to turn on the notification switch `field` while it is off. */
export function MutedKindNotice({field}) {
  const {mutate: updateUser} = useUpdateUser();
  const isEnabled = useUserField(field);

  return isEnabled ? null : (
    <Notice
      tone="info"
      icon="bell-off-outline"
      message={translate(`notifications.muted.${field}`)}
      actionLabel={translate('notifications.muted.action')}
      onAction={() => updateUser({[field]: true})}
    />
  );
}
