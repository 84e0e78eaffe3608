import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {listWeekdays} from '../../../logic/calendar/monthGrid';
import {useFormatters} from '../../../services/useFormatters';
import {
  FIXED_SHAPE_FONT_SCALE,
  MIN_WEEK_WIDTH,
  SPACING,
} from '../../../styles/metrics';

/** Renders `weeks`, rows of seven values, below the weekday initials. A null value is an empty cell. */
export function WeekGrid({weeks, firstWeekday, renderCell}) {
  const {formatWeekday} = useFormatters();

  return (
    <View style={styles.grid}>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            style={styles.cell}>
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </Row>
      {weeks.map((values, rowIndex) => (
        <Row key={rowIndex} gap={0}>
          {values.map((value, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {value && renderCell(value)}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {width: '100%', minWidth: MIN_WEEK_WIDTH, alignSelf: 'center'},
  weekdays: {paddingBottom: SPACING.xs},
  cell: {flex: 1},
});
