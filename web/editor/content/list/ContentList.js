import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../../../components/inputs/ChipGroup';
import {SearchField} from '../../../../components/inputs/SearchField';
import {Row} from '../../../../components/layout/Row';
import {PagedListCard} from '../../../../components/lists/PagedListCard';
import {EmptyState} from '../../../../components/states/EmptyState';
import {translate} from '../../../../logic/localization/translate';
import {SPACING} from '../../../../styles/metrics';
import {ITEM_FILTERS, searchContentItems} from '../contentItems';
import {ContentRow} from './ContentRow';

export function ContentList({collection, items, onOpen}) {
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState('all');

  if (!items.some(ITEM_FILTERS.all)) {
    return (
      <EmptyState
        title={translate('editor.list.emptyTitle')}
        message={translate('editor.list.emptyMessage')}
        actionLabel={translate(`editor.new.${collection}`)}
        onAction={onOpen}
        style={styles.empty}
      />
    );
  }

  const matches = searchContentItems(items, searchText);
  const visibleItems = matches.filter(ITEM_FILTERS[filterName]);

  function clearFilters() {
    setSearchText('');
    setFilterName('all');
  }

  return (
    <>
      <Row isWrapping gap={SPACING.sm}>
        <View style={styles.search}>
          <SearchField
            label={translate('editor.list.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        <ChipGroup
          aria-label={translate('editor.list.status')}
          options={Object.entries(ITEM_FILTERS).map(([value, isIncluded]) => ({
            value,
            label: translate(`editor.list.filters.${value}`, {
              total: matches.filter(isIncluded).length,
            }),
          }))}
          value={filterName}
          onChange={setFilterName}
          style={styles.filters}
        />
      </Row>
      {visibleItems.length > 0 ? (
        <PagedListCard
          items={visibleItems}
          renderItem={(item) => (
            <ContentRow
              key={item.id}
              item={item}
              onPress={() => onOpen({itemId: item.id})}
            />
          )}
        />
      ) : (
        <EmptyState
          icon="magnify"
          title={translate('editor.list.noMatchTitle')}
          message={translate('editor.list.noMatchMessage')}
          actionLabel={translate('editor.list.showAll')}
          actionVariant="tonal"
          onAction={clearFilters}
          style={styles.empty}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {flexGrow: 1, flexBasis: 260},
  filters: {maxWidth: '100%'},
  empty: {
    width: 420,
    maxWidth: '100%',
    alignSelf: 'center',
    marginTop: SPACING.xxxl,
  },
});
