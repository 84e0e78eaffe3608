import {SwitchRow} from '../../components/lists/SwitchRow';
import {translate} from '../../logic/localization/translate';

export function FindableRow({value, onChange}) {
  return (
    <SwitchRow
      icon="account-search-outline"
      title={translate('profiles.findable.title')}
      subtitle={translate(`profiles.findable.${value ? 'on' : 'off'}`)}
      value={value}
      onChange={onChange}
      testID="findableSwitch"
    />
  );
}
