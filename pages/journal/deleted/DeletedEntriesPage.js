import {DELETED_RETENTION_DAYS} from '@streamside/functions/domain/records';
import {StyleSheet} from 'react-native';

import {Page} from '../../../components/layout/Page';
import {VirtualList} from '../../../components/lists/VirtualList';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {EmptyState} from '../../../components/states/EmptyState';
import {Notice} from '../../../components/states/Notice';
import {
  useRecentlyDeletedEntries,
  useRestoreEntry,
} from '../../../data/journalEntries';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {DeletedEntryRow} from './DeletedEntryRow';

export function DeletedEntriesPage({navigation}) {
  const {data: entries} = useRecentlyDeletedEntries();
  const {mutate: restoreEntry} = useRestoreEntry();
  const {showSnackbar} = useSnackbar();
  const explanation = translate('journal.deleted.explanation', {
    dayCount: DELETED_RETENTION_DAYS,
  });

  function handleRestore(entryId) {
    restoreEntry(entryId, {
      onSuccess: () =>
        showSnackbar({message: translate('journal.deleted.restored')}),
    });
  }

  return (
    <Page
      title={translate('journal.deleted.title')}
      isScrollable={false}
      testID="journalDeleted.page">
      {entries && (
        <VirtualList
          data={entries}
          keyExtractor={(entry) => entry.id}
          renderItem={({item}) => (
            <DeletedEntryRow entry={item} onRestore={handleRestore} />
          )}
          ListHeaderComponent={
            entries.length > 0 ? (
              <Notice tone="info" message={explanation} style={styles.notice} />
            ) : null
          }
          ListEmptyComponent={
            <FirstPullGate collection="journalEntries">
              <EmptyState
                icon="delete-outline"
                title={translate('journal.deleted.emptyTitle')}
                message={explanation}
                actionLabel={translate('common.goBack')}
                actionVariant="tonal"
                onAction={navigation.goBack}
              />
            </FirstPullGate>
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({notice: {marginBottom: SPACING.md}});
