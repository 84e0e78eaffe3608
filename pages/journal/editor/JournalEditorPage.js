import {useState} from 'react';

import {createRecordId} from '../../../data/sync/recordId';
import {EntryLoader} from './EntryLoader';

/** Opens the entry `entryId`, or starts one, optionally from `osis`, `devotionalId` or `promptId`. */
export function JournalEditorPage({route}) {
  const [newEntryId] = useState(() => createRecordId());
  const params = route.params ?? {};

  return (
    <EntryLoader
      key={params.entryId ?? newEntryId}
      params={params}
      newEntryId={newEntryId}
    />
  );
}
