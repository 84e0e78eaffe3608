import {Linking, StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {AppText} from '../../../components/text/AppText';
import {getManagementUrl} from '../../../logic/billing/managementUrl';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {SPACING} from '../../../styles/metrics';

const ENDED_STATUSES = ['expired', 'refunded'];

export function ManageSubscription({subscription}) {
  const {billing} = useServices();
  const {showSnackbar} = useSnackbar();

  function openStorePage() {
    Linking.openURL(getManagementUrl(subscription)).catch(() =>
      showSnackbar({message: translate('billing.manage.failed')}),
    );
  }

  if (ENDED_STATUSES.includes(subscription.status) && !subscription.willRenew) {
    return null;
  }
  // Neither store allows a link to the other.
  if (billing.store && billing.store !== subscription.store) {
    return (
      <AppText variant="caption">
        {translate('billing.manage.otherStore')}
      </AppText>
    );
  }
  return (
    <Button
      label={translate('billing.manage.label')}
      icon="open-in-new"
      variant="tonal"
      isCompact
      onPress={openStorePage}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {marginTop: SPACING.sm},
});
