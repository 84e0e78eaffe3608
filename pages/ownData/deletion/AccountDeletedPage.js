import {StyleSheet} from 'react-native';

import {Page} from '../../../components/layout/Page';
import {EmptyState} from '../../../components/states/EmptyState';
import {useSessionManager} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';

export function AccountDeletedPage() {
  const {acknowledgeDeletion} = useSessionManager();

  return (
    <Page
      leading="none"
      contentStyle={styles.content}
      testID="accountDeleted.page">
      <EmptyState
        icon="leaf"
        title={translate('ownData.deletion.doneTitle')}
        message={translate('ownData.deletion.doneMessage')}
        actionLabel={translate('common.done')}
        onAction={acknowledgeDeletion}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});
