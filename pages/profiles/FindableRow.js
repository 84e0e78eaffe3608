import {SwitchRow} from '../../components/lists/SwitchRow';
import {translate} from '../../logic/localization/translate';

export function FindableRow({
  value,
  onChange,
  subtitle = translate(`profiles.findable.${value ? 'on' : 'off'}`),
}) {
  return (
    <SwitchRow
      icon="account-search-outline"
      title={translate('profiles.findable.title')}
      subtitle={subtitle}
      value={value}
      onChange={onChange}
      testID="findableSwitch"
    />
  );
}
