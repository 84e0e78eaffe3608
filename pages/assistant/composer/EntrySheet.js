import {CardSegment} from '../../../components/lists/CardSegment';
import {ListRow} from '../../../components/lists/ListRow';
import {VirtualList} from '../../../components/lists/VirtualList';
import {IconTile} from '../../../components/media/IconTile';
import {Sheet} from '../../../components/popups/Sheet';
import {EmptyState} from '../../../components/states/EmptyState';
import {AppText} from '../../../components/text/AppText';
import {useEntries} from '../../../data/journalEntries';
import {getEntryLabel} from '../../../logic/journal/entries';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';

/** Lists the journal entries that have text, newest first. */
export function EntrySheet({onSelect, onClose}) {
  const {formatDate} = useFormatters();
  const entries = useEntries().data?.filter(({excerpt}) => excerpt);

  return (
    <Sheet
      title={translate('assistant.entry.choose')}
      isScrollable={false}
      onClose={onClose}
      testID="assistant.entrySheet">
      {entries && (
        <VirtualList
          data={entries}
          keyExtractor={({id}) => id}
          renderItem={({item: entry, index}) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === entries.length - 1}>
              <ListRow
                leading={<IconTile discipline="journaling" />}
                title={getEntryLabel(entry)}
                subtitle={formatDate(entry.date)}
                hasChevron={false}
                onPress={() => onSelect(entry.id)}>
                {entry.title.trim() !== '' && (
                  <AppText
                    variant="writing"
                    color="onSurfaceVariant"
                    numberOfLines={2}>
                    {entry.excerpt}
                  </AppText>
                )}
              </ListRow>
            </CardSegment>
          )}
          ItemSeparatorComponent={null}
          ListEmptyComponent={
            <EmptyState
              icon="feather"
              title={translate('assistant.entry.emptyTitle')}
              message={translate('assistant.entry.emptyMessage')}
            />
          }
        />
      )}
    </Sheet>
  );
}
