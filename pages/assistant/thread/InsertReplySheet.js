import {useNavigation, useRoute} from '@react-navigation/native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {Sheet} from '../../../components/popups/Sheet';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {Notice} from '../../../components/states/Notice';
import {useInsertReply} from '../../../data/assistant/useInsertReply';
import {useEntries} from '../../../data/journalEntries';
import {getEntryLabel} from '../../../logic/journal/entries';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';

/** Inserts a reply into a new entry, or into `entryId`, which defaults to the newest entry. */
export function InsertReplySheet({replyText, entryId, onClose}) {
  const navigation = useNavigation();
  const {params} = useRoute();
  const {showSnackbar} = useSnackbar();
  const {formatDate} = useFormatters();
  const {data: entries} = useEntries();
  const {mutate, error, isPending} = useInsertReply();
  if (!entries) {
    return null;
  }
  const entry = entries.find(({id}) => id === entryId) ?? entries[0];

  function openEntry(id) {
    if (id === params?.entryId) {
      navigation.popTo('JournalEditor', {entryId: id});
    } else {
      navigation.push('JournalEditor', {entryId: id});
    }
  }

  function handleInserted({id}) {
    onClose();
    showSnackbar({
      message: translate('assistant.insert.done'),
      actionLabel: translate('assistant.insert.open'),
      onAction: () => openEntry(id),
    });
  }

  function insertReply(targetId) {
    mutate({entryId: targetId, replyText}, {onSuccess: handleInserted});
  }

  return (
    <Sheet
      title={translate('assistant.insert.title')}
      onClose={onClose}
      testID="assistant.insertSheet">
      <ListCard>
        {entry && (
          <ListRow
            icon="feather"
            title={translate('assistant.insert.append', {
              label: getEntryLabel(entry),
            })}
            subtitle={formatDate(entry.date)}
            hasChevron={false}
            isDisabled={isPending}
            onPress={() => insertReply(entry.id)}
          />
        )}
        <ListRow
          icon="plus"
          title={translate('assistant.insert.create')}
          hasChevron={false}
          isDisabled={isPending}
          onPress={() => insertReply(null)}
        />
      </ListCard>
      {error && (
        <Notice
          tone="error"
          message={translate(
            error instanceof RangeError
              ? 'assistant.insert.tooLong'
              : 'common.saveFailed',
          )}
        />
      )}
    </Sheet>
  );
}
