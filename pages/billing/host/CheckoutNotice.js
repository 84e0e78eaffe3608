import {Notice} from '../../../components/states/Notice';
import {RefusalNotice} from '../../../components/states/RefusalNotice';
import {translate} from '../../../logic/localization/translate';

const OUTCOME_STYLES = {
  pending: {icon: 'clock-outline'},
  unverified: {icon: 'cloud-sync-outline'},
  'other-account': {icon: 'account-switch-outline'},
  'test-purchase': {tone: 'info'},
  cancelled: {tone: 'info'},
  inactive: {tone: 'info'},
  failed: {tone: 'error'},
  'restore-failed': {tone: 'error'},
};

/** Explains a purchase or restore that did not result in the Host plan. */
export function CheckoutNotice({checkout: {outcome, error, startRestore}}) {
  if (error) {
    return <RefusalNotice error={error} feature="billing" />;
  }
  if (!OUTCOME_STYLES[outcome]) {
    return null;
  }
  return (
    <Notice
      {...OUTCOME_STYLES[outcome]}
      title={translate(`billing.outcomes.${outcome}.title`)}
      message={translate(`billing.outcomes.${outcome}.message`)}
      actionLabel={translate('billing.host.verifyAgain')}
      onAction={outcome === 'unverified' ? startRestore : undefined}
    />
  );
}
