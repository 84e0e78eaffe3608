import {StyleSheet} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {MIN_WEEK_WIDTH, SPACING} from '../../../styles/metrics';

/** Renders a card that stays wide enough for a `WeekGrid` in a narrow window. */
export function CalendarCard(cardProps) {
  return <Card style={styles.card} {...cardProps} />;
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    minWidth: MIN_WEEK_WIDTH,
    alignSelf: 'center',
    gap: 0,
    padding: SPACING.sm,
  },
});
