import {Page} from '../../../components/layout/Page';
import {UnavailableState} from '../../../components/states/UnavailableState';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';

export function MissingEntryPage() {
  return (
    <Page title={translate('journal.editor.entry')}>
      <FirstPullGate collection="journalEntries">
        <UnavailableState testID="journalEditor.unavailable" />
      </FirstPullGate>
    </Page>
  );
}
