import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';
import {appendToEntry, createEntry} from '../journalEntries';
import {useToday} from '../localTime';
import {useStoreMutation} from '../sync/storeHooks';

/** Returns a mutation of `{entryId, replyText}` that resolves the entry. A null `entryId` creates one. */
export function useInsertReply() {
  const {clock} = useServices();
  const date = useToday();
  return useStoreMutation((store, {entryId, replyText}) => {
    const text = `${translate('assistant.insert.attribution')}\n${replyText}`;
    return entryId
      ? appendToEntry(store, {entryId, text})
      : createEntry(store, {text, date, createdAt: clock.getNow()});
  });
}
