import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';

import {SearchField} from '../../components/inputs/SearchField';
import {ListCard} from '../../components/lists/ListCard';
import {RadioRow} from '../../components/lists/RadioRow';
import {VirtualList} from '../../components/lists/VirtualList';
import {EmptyState} from '../../components/states/EmptyState';
import {getLocalTime} from '../../logic/calendar/timeZones';
import {
  createTimeZoneIndex,
  getTimeZoneLabel,
  searchTimeZones,
} from '../../logic/calendar/timeZoneSearch';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';
import {useFormatters} from '../../services/useFormatters';
import {SPACING} from '../../styles/metrics';

function moveSelectionFirst(results, selectedTimeZone) {
  return [
    ...results.filter(({timeZone}) => timeZone === selectedTimeZone),
    ...results.filter(({timeZone}) => timeZone !== selectedTimeZone),
  ];
}

/** Renders the searchable list of zones. `onChange(null)` selects the device's zone. */
export function TimeZonePicker({value, deviceTimeZone, onChange}) {
  const {clock} = useServices();
  const {formatTime} = useFormatters();
  const [searchIndex] = useState(createTimeZoneIndex);
  const [query, setQuery] = useState('');
  const results = searchTimeZones(searchIndex, query);
  const now = clock.getNow();

  function renderResult({item}) {
    return (
      <RadioRow
        title={item.city}
        subtitle={[item.country, item.genericName].filter(Boolean).join(' · ')}
        value={formatTime(getLocalTime(now, item.timeZone))}
        isSelected={item.timeZone === value}
        onPress={() => onChange(item.timeZone)}
      />
    );
  }

  const automaticOption = (
    <ListCard style={styles.automaticOption}>
      <RadioRow
        icon="cellphone"
        title={translate('settings.timeZone.automatic')}
        subtitle={getTimeZoneLabel(deviceTimeZone, now)}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
    </ListCard>
  );

  // The key resets the scroll offset, so that the best match is visible.
  return (
    <>
      <SearchField
        label={translate('settings.timeZone.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
        testID="timeZone.search"
      />
      <VirtualList
        key={query}
        data={query ? results : moveSelectionFirst(results, value)}
        keyExtractor={(item) => item.timeZone}
        renderItem={renderResult}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={query ? null : automaticOption}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={translate('settings.timeZone.emptyTitle')}
            message={translate('settings.timeZone.emptyMessage')}
            actionLabel={translate('settings.timeZone.showAll')}
            actionVariant="tonal"
            onAction={() => setQuery('')}
            style={styles.empty}
          />
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
  list: {paddingBottom: SPACING.lg},
  automaticOption: {marginHorizontal: SPACING.lg, marginVertical: SPACING.sm},
  empty: {margin: SPACING.lg},
});
