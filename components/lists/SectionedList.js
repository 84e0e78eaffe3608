import {StyleSheet} from 'react-native';

import {SPACING} from '../../styles/metrics';
import {SectionHeader} from '../text/SectionHeader';
import {CardSegment} from './CardSegment';
import {VirtualList} from './VirtualList';

function listEntries({title, items}, getKey) {
  const rows = items.map((item, index) => ({
    type: 'row',
    key: getKey(item),
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title && rows.length > 0
    ? [{type: 'header', key: title, title}, ...rows]
    : rows;
}

/** Renders each of `sections`, `{title, items}`, as a virtualized card of `renderRow(item)`. Empty ones are omitted. */
export function SectionedList({sections, getKey, renderRow, ...listProps}) {
  return (
    <VirtualList
      data={sections.flatMap((section) => listEntries(section, getKey))}
      keyExtractor={({key}) => key}
      getItemType={({type}) => type}
      ItemSeparatorComponent={null}
      renderItem={({item: {type, title, item, isFirst, isLast}}) =>
        type === 'header' ? (
          <SectionHeader title={title} style={styles.header} />
        ) : (
          <CardSegment isFirst={isFirst} isLast={isLast}>
            {renderRow(item)}
          </CardSegment>
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.lg, paddingBottom: SPACING.md},
});
