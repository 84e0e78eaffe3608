import {useState} from 'react';

import {Button} from '../../components/buttons/Button';
import {Page} from '../../components/layout/Page';
import {ListSection} from '../../components/lists/ListSection';
import {RadioRow} from '../../components/lists/RadioRow';
import {Notice} from '../../components/states/Notice';
import {AppText} from '../../components/text/AppText';
import {useFirstPullStatus} from '../../data/sync/syncHooks';
import {
  createDefaultOptions,
  findSelectionError,
  isRangeReversed,
  selectEntries,
} from '../../logic/journalExport/selection';
import {translate} from '../../logic/localization/translate';
import {ExportSheet} from './ExportSheet';
import {ScopeSection} from './ScopeSection';
import {useJournalExport} from './useJournalExport';

const FORMAT_ICONS = {pdf: 'book-open-outline', docx: 'file-word-outline'};

export function ExportForm({entries, entryId}) {
  const [options, setOptions] = useState(() =>
    createDefaultOptions(entries, entryId),
  );
  const firstPullStatus = useFirstPullStatus('journalEntries');
  const selectedEntries = selectEntries(entries, options);
  const errorKey = findSelectionError(selectedEntries, options);
  const journalExport = useJournalExport(selectedEntries, options.format);

  function changeOptions(changes) {
    setOptions((currentOptions) => ({...currentOptions, ...changes}));
  }

  return (
    <Page
      title={translate('journalExport.title')}
      footer={
        <>
          {errorKey && !isRangeReversed(options) && (
            <Notice icon="information-outline" message={translate(errorKey)} />
          )}
          <Button
            label={translate('journalExport.submit', {
              count: selectedEntries.length,
            })}
            isDisabled={Boolean(errorKey)}
            onPress={journalExport.startExport}
            testID="journalExport.exportButton"
          />
        </>
      }
      testID="journalExport.page">
      {firstPullStatus !== 'complete' && (
        <Notice
          icon="cloud-sync-outline"
          message={translate('journalExport.stillSyncing')}
        />
      )}
      <ScopeSection
        entries={entries}
        options={options}
        onChange={changeOptions}
      />
      <ListSection title={translate('journalExport.formats.title')}>
        {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
          <RadioRow
            key={format}
            icon={icon}
            title={translate(`journalExport.formats.${format}.name`)}
            subtitle={translate(`journalExport.formats.${format}.description`)}
            isSelected={options.format === format}
            onPress={() => changeOptions({format})}
            testID={`journalExport.format.${format}`}
          />
        ))}
      </ListSection>
      <AppText variant="caption" align="center">
        {translate('journalExport.explanation')}
      </AppText>
      <ExportSheet journalExport={journalExport} />
    </Page>
  );
}
