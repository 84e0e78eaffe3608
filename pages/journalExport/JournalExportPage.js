import {Page} from '../../components/layout/Page';
import {EmptyState} from '../../components/states/EmptyState';
import {useEntries} from '../../data/journalEntries';
import {translate} from '../../logic/localization/translate';
import {FirstPullGate} from '../sync/FirstPullGate';
import {ExportForm} from './ExportForm';

export function JournalExportPage({navigation, route}) {
  const {data: entries} = useEntries();

  if (entries?.length > 0) {
    return <ExportForm entries={entries} entryId={route.params?.entryId} />;
  }
  return (
    <Page title={translate('journalExport.title')} testID="journalExport.page">
      {entries && (
        <FirstPullGate collection="journalEntries">
          <EmptyState
            icon="book-outline"
            title={translate('journalExport.emptyTitle')}
            message={translate('journalExport.emptyMessage')}
            actionLabel={translate('common.goBack')}
            actionVariant="tonal"
            onAction={navigation.goBack}
          />
        </FirstPullGate>
      )}
    </Page>
  );
}
