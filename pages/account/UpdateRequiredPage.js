import {StyleSheet} from 'react-native';

import {Page} from '../../components/layout/Page';
import {EmptyState} from '../../components/states/EmptyState';
import {translate} from '../../logic/localization/translate';

/** Replaces the app when the device's storage was written by a newer version. */
export function UpdateRequiredPage() {
  return (
    <Page
      leading="none"
      contentStyle={styles.content}
      testID="updateRequired.page">
      <EmptyState
        icon="cellphone-arrow-down"
        title={translate('account.update.title')}
        message={translate('account.update.message')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});
