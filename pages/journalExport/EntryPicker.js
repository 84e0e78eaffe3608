import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';

import {Button} from '../../components/buttons/Button';
import {ListRow} from '../../components/lists/ListRow';
import {VirtualList} from '../../components/lists/VirtualList';
import {CheckMark} from '../../components/media/CheckMark';
import {Sheet} from '../../components/popups/Sheet';
import {getEntryLabel} from '../../logic/journal/entries';
import {translate} from '../../logic/localization/translate';
import {useFormatters} from '../../services/useFormatters';
import {SPACING} from '../../styles/metrics';

export function EntryPicker({entries, chosenIds, onChange, onClose}) {
  const {formatDate} = useFormatters();

  function renderEntry({item: entry}) {
    const isChecked = chosenIds.includes(entry.id);
    const otherIds = chosenIds.filter((id) => id !== entry.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={getEntryLabel(entry)}
        subtitle={formatDate(entry.date)}
        hasChevron={false}
        indicator={<CheckMark isChecked={isChecked} size={24} />}
        onPress={() => onChange(isChecked ? otherIds : [...otherIds, entry.id])}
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
