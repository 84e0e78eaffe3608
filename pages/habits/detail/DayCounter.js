import {StyleSheet} from 'react-native';

import {Stepper} from '../../../components/inputs/Stepper';
import {Card} from '../../../components/layout/Card';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';

/** Steps the count of a `day` whose target is above 1. */
export function DayCounter({label, day, onStep, testID}) {
  const {count, target} = day;

  return (
    <Card style={styles.card}>
      <Stepper
        label={label}
        value={count}
        valueLabel={translate('habits.countOfTarget', {count, target})}
        min={0}
        max={target}
        onChange={(newCount) => onStep(day, newCount - count)}
        testID={testID}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.sm},
});
