import {useState} from 'react';

import {Page} from '../../../components/layout/Page';
import {useEntry} from '../../../data/journalEntries';
import {EntryEditor} from './EntryEditor';
import {MissingEntryPage} from './MissingEntryPage';
import {useNewEntry} from './useNewEntry';

/** Reads or builds the entry once; the editor follows it from then on. */
export function EntryLoader({params, newEntryId}) {
  const [initialEntry, setInitialEntry] = useState(null);
  const {data: storedEntry} = useEntry(
    initialEntry ? undefined : params.entryId,
  );
  const newEntry = useNewEntry({...params, id: newEntryId});
  const entry = params.entryId ? storedEntry : newEntry;

  if (initialEntry) {
    return <EntryEditor initialEntry={initialEntry} />;
  }
  if (entry) {
    setInitialEntry(entry);
  }
  return entry === null ? <MissingEntryPage /> : <Page />;
}
