import {StyleSheet} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {useUserField} from '../../../data/users';
import {RATE_DAY_COUNT} from '../../../logic/habits/progress';
import {translate} from '../../../logic/localization/translate';
import {Statistic} from './Statistic';

export function HabitStatistics({progress}) {
  const hidesStreaks = useUserField('hidesStreaks');
  const {streak, longestLength, recentRate} = progress;

  return (
    <Card style={styles.card}>
      {!hidesStreaks && (
        <>
          <Statistic
            label={translate('habits.detail.streak')}
            value={streak.length}
            testID="habitDetail.streak"
          />
          <Statistic
            label={translate('habits.detail.longest')}
            value={longestLength}
            testID="habitDetail.longest"
          />
        </>
      )}
      <Statistic
        label={translate('habits.detail.rate', {count: RATE_DAY_COUNT})}
        value={
          recentRate === null
            ? translate('habits.detail.noRate')
            : translate('habits.detail.percentage', {value: recentRate})
        }
        testID="habitDetail.rate"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
});
