import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {ListCard} from '../../../components/lists/ListCard';
import {AppText} from '../../../components/text/AppText';
import {useTodayHabits} from '../../../data/habits';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {NightScene} from './NightScene';
import {PrayerHabitRow} from './PrayerHabitRow';

export function GuidedEnding({prayedCount}) {
  const navigation = useNavigation();
  const {data: entries = []} = useTodayHabits();
  const prayerEntries = entries.filter(
    ({habit}) => habit.discipline === 'prayer',
  );

  return (
    <NightScene
      footer={
        <Button
          label={translate('common.done')}
          onPress={() => navigation.goBack()}
          testID="guidedPrayer.doneButton"
        />
      }>
      <AppText variant="brand" align="center" role="heading">
        {translate('prayer.guided.endTitle')}
      </AppText>
      <AppText
        variant="scripture"
        color="onSurfaceVariant"
        align="center"
        style={styles.message}>
        {translate('prayer.guided.endMessage', {count: prayedCount})}
      </AppText>
      {prayerEntries.length > 0 && (
        <ListCard>
          {prayerEntries.map(({habit, day}) => (
            <PrayerHabitRow key={habit.id} habit={habit} day={day} />
          ))}
        </ListCard>
      )}
    </NightScene>
  );
}

const styles = StyleSheet.create({
  message: {marginBottom: SPACING.md},
});
