import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';

import {Button} from '../../components/buttons/Button';
import {getCheckRowProps} from '../../components/lists/getCheckRowProps';
import {ListRow} from '../../components/lists/ListRow';
import {VirtualList} from '../../components/lists/VirtualList';
import {Sheet} from '../../components/popups/Sheet';
import {getEntryLabel} from '../../logic/journal/entries';
import {translate} from '../../logic/localization/translate';
import {useFormatters} from '../../services/useFormatters';
import {SPACING} from '../../styles/metrics';

export function EntryPicker({entries, chosenIds, onChange, onClose}) {
  const {formatDate} = useFormatters();

  function renderEntry({item: entry}) {
    return (
      <ListRow
        title={getEntryLabel(entry)}
        subtitle={formatDate(entry.date)}
        {...getCheckRowProps({id: entry.id, selectedIds: chosenIds, onChange})}
      />
    );
  }

  return (
    <Sheet
      title={translate('journalExport.picker.title')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          label={translate('journalExport.picker.done', {
            count: chosenIds.length,
          })}
          onPress={onClose}
        />
      }
      testID="journalExport.picker">
      <VirtualList
        data={entries}
        extraData={chosenIds}
        keyExtractor={({id}) => id}
        renderItem={renderEntry}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({list: {paddingBottom: SPACING.lg}});
