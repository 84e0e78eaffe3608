import {StyleSheet} from 'react-native';

import {Page} from '../../components/layout/Page';
import {ErrorState} from '../../components/states/ErrorState';
import {OfflineState} from '../../components/states/OfflineState';
import {Skeleton} from '../../components/states/Skeleton';
import {useSession} from '../../data/session/SessionContext';
import {useFirstPullStatus} from '../../data/sync/syncHooks';
import {translate} from '../../logic/localization/translate';
import {useIsOnline} from '../../services/useIsOnline';
import {SignOutButton} from '../account/SignOutButton';

/** Waits for this device's first copy of the member's record. */
export function FirstPullPage() {
  const {sync} = useSession();
  const isOnline = useIsOnline();
  const hasFailed = useFirstPullStatus('users') === 'failed';

  if (isOnline && !hasFailed) {
    return (
      <Page
        isTabRoot
        hasTabBar={false}
        title={translate('onboarding.pull.title')}
        subtitle={translate('onboarding.pull.loading')}
        footer={<SignOutButton />}
        testID="firstPull.page">
        <Skeleton height={180} />
        <Skeleton />
      </Page>
    );
  }

  return (
    <Page
      leading="none"
      footer={<SignOutButton />}
      contentStyle={styles.centered}
      testID="firstPull.page">
      {isOnline ? (
        <ErrorState
          message={translate('onboarding.pull.failed')}
          onRetry={sync.retryNow}
        />
      ) : (
        <OfflineState message={translate('onboarding.pull.offline')} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  centered: {justifyContent: 'center'},
});
