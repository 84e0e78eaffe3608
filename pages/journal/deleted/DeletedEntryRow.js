import {useNavigation} from '@react-navigation/native';
import {DELETED_RETENTION_DAYS} from '@streamside/functions/domain/records';

import {Button} from '../../../components/buttons/Button';
import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {useTimeZone} from '../../../data/localTime';
import {addDays} from '../../../logic/calendar/dates';
import {getLocalDate} from '../../../logic/calendar/timeZones';
import {getEntryLabel, getRetentionStart} from '../../../logic/journal/entries';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';

export function DeletedEntryRow({entry, onRestore}) {
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const startDate = getLocalDate(getRetentionStart(entry), useTimeZone());
  const title = getEntryLabel(entry);

  return (
    <ListCard>
      <ListRow
        title={title}
        hasLinkedTitle
        titleVariant="title"
        subtitle={translate('journal.deleted.caption', {
          date: formatDate(entry.date),
          expiryDate: formatDate(
            addDays(startDate, DELETED_RETENTION_DAYS),
            'shortMonthDay',
          ),
        })}
        onPress={() =>
          navigation.navigate('JournalEditor', {entryId: entry.id})
        }
        trailing={
          <Button
            label={translate('journal.restore')}
            aria-label={translate('journal.deleted.restoreLabel', {title})}
            variant="text"
            isCompact
            onPress={() => onRestore(entry.id)}
          />
        }
        testID={`journalDeleted.entry.${entry.id}`}
      />
    </ListCard>
  );
}
