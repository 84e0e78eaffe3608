import {LinkRow} from '../../components/lists/LinkRow';
import {usePlanUsage} from '../../data/plans';
import {translate} from '../../logic/localization/translate';

export function PlanRow() {
  const {plan} = usePlanUsage();
  return (
    <LinkRow
      routeName="Plan"
      icon="credit-card-outline"
      title={translate('billing.title')}
      value={translate(`groups.upgrade.${plan}.name`)}
    />
  );
}
