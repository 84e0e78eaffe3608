import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useAutosave} from '../../../data/journalAutosave';
import {useIsAwaitingRetry} from '../../../data/sync/syncHooks';
import {useAttachmentComposer} from '../../media/useAttachmentComposer';
import {useBodyEditor} from './useBodyEditor';

function getSaveStatus({hasFailed, isStored, isAwaitingRetry}) {
  if (hasFailed) {
    return 'failed';
  }
  if (!isStored) {
    return 'new';
  }
  return isAwaitingRetry ? 'pending' : 'saved';
}

export function useEntryEditor(initialEntry) {
  const navigation = useNavigation();
  const {autosave, entry, isStored, hasFailed, reloadCount} =
    useAutosave(initialEntry);
  const isAwaitingRetry = useIsAwaitingRetry('journalEntries', entry.id);
  const body = useBodyEditor(autosave);
  const composer = useAttachmentComposer({
    onAdd: (attachment) => autosave.saveAttachment(attachment.id, attachment),
  });

  // Once a new entry exists, the page's link leads to it.
  useEffect(() => {
    if (isStored) {
      navigation.setParams({entryId: entry.id});
    }
  }, [navigation, isStored, entry.id]);

  return {
    entry,
    body,
    composer,
    reloadCount,
    isStored,
    isNew: !initialEntry.versions,
    status: getSaveStatus({hasFailed, isStored, isAwaitingRetry}),
    changeFields: autosave.changeFields,
    flushChanges: autosave.flushChanges,
    removeAttachment: ({id}) => autosave.saveAttachment(id, null),
  };
}
