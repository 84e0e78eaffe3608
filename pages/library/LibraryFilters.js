import {StyleSheet, View} from 'react-native';

import {DisciplineFilter} from '../../components/inputs/DisciplineFilter';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {ALL} from '../../logic/content/filters';
import {ITEM_TYPES} from '../../logic/library/items';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';

/** Calls `onChange` with `{type}` or `{discipline}`. */
export function LibraryFilters({filters, onChange}) {
  return (
    <View style={styles.filters}>
      <SegmentedControl
        aria-label={translate('library.typeFilter')}
        options={[ALL, ...ITEM_TYPES].map((value) => ({
          value,
          label: translate(`library.types.${value}`),
        }))}
        value={filters.type}
        onChange={(type) => onChange({type})}
        testID="library.typeFilter"
      />
      <DisciplineFilter
        value={filters.discipline}
        onChange={(discipline) => onChange({discipline})}
        testID="library.disciplineFilter"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {gap: SPACING.sm, marginBottom: SPACING.md},
});
