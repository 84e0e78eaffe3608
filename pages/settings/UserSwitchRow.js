import {SwitchRow} from '../../components/lists/SwitchRow';
import {useUpdateUser, useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';

/** Edits the boolean `field` of the member's record. Its text is at `settings.<field>`. */
export function UserSwitchRow({field, icon}) {
  const {mutate: updateUser} = useUpdateUser();
  const isEnabled = useUserField(field);

  return (
    <SwitchRow
      icon={icon}
      title={translate(`settings.${field}.title`)}
      subtitle={translate(`settings.${field}.subtitle`)}
      value={isEnabled}
      onChange={(value) => updateUser({[field]: value})}
      testID={`settings.${field}`}
    />
  );
}
