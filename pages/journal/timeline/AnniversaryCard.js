import {useNavigation} from '@react-navigation/native';

import {ListRow} from '../../../components/lists/ListRow';
import {PagedListCard} from '../../../components/lists/PagedListCard';
import {IconTile} from '../../../components/media/IconTile';
import {getYear} from '../../../logic/calendar/dates';
import {getEntryLabel} from '../../../logic/journal/entries';
import {listAnniversaryEntries} from '../../../logic/journal/timeline';
import {translate} from '../../../logic/localization/translate';

/** A journal of many years would otherwise push the timeline off the screen. */
const INITIAL_ROW_COUNT = 2;

/** Lists the entries of this day in earlier years, if there are any. */
export function AnniversaryCard({entries, today}) {
  const navigation = useNavigation();
  const anniversaryEntries = listAnniversaryEntries(entries, today);
  if (anniversaryEntries.length === 0) {
    return null;
  }

  return (
    <PagedListCard
      items={anniversaryEntries}
      initialCount={INITIAL_ROW_COUNT}
      renderItem={(entry) => (
        <ListRow
          key={entry.id}
          leading={<IconTile icon="history" color="journaling" />}
          title={getEntryLabel(entry)}
          hasLinkedTitle
          subtitle={translate('journal.timeline.anniversary', {
            count: getYear(today) - getYear(entry.date),
          })}
          onPress={() =>
            navigation.navigate('JournalEditor', {entryId: entry.id})
          }
          testID={`journal.anniversary.${entry.id}`}
        />
      )}
    />
  );
}
