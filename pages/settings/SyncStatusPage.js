import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {Page} from '../../components/layout/Page';
import {VirtualList} from '../../components/lists/VirtualList';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {EmptyState} from '../../components/states/EmptyState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {SectionHeader} from '../../components/text/SectionHeader';
import {useSession} from '../../data/session/SessionContext';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {RefusedChangeCard} from './RefusedChangeCard';
import {useSyncSummary} from './useSyncSummary';

function renderEntry({item}) {
  return <RefusedChangeCard entry={item} />;
}

export function SyncStatusPage() {
  const {sync} = useSession();
  const {showSnackbar} = useSnackbar();
  const {status, icon, title, message, canRetry, refusedEntries} =
    useSyncSummary();
  const hasRefusals = status === 'refused';

  function retrySync() {
    sync.retryNow();
    showSnackbar({message: translate('settings.sync.retrying')});
  }

  return (
    <Page
      title={translate('settings.sync.title')}
      isScrollable={false}
      footer={
        canRetry && (
          <Button
            label={translate('common.tryAgain')}
            onPress={retrySync}
            testID="syncStatus.retryButton"
          />
        )
      }
      testID="syncStatus.page">
      <VirtualList
        data={refusedEntries}
        keyExtractor={({collection, id}) => `${collection}/${id}`}
        renderItem={renderEntry}
        ListHeaderComponent={
          <View style={styles.header}>
            {status !== 'offline' && <OfflineBanner />}
            <EmptyState
              icon={icon}
              color={hasRefusals ? 'accent' : 'primary'}
              title={title}
              message={message}
            />
            {hasRefusals && (
              <SectionHeader title={translate('settings.sync.refusedHeader')} />
            )}
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md, marginBottom: SPACING.md},
});
