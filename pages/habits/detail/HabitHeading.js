import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {IconTile} from '../../../components/media/IconTile';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {useScheduleText} from '../useScheduleText';

export function HabitHeading({habit}) {
  const schedule = useScheduleText(habit);

  return (
    <Row>
      <IconTile discipline={habit.discipline} size={44} />
      <View style={styles.titles}>
        <AppText variant="headline" role="heading">
          {habit.name}
        </AppText>
        <AppText variant="caption">
          {translate('habits.detail.summary', {
            schedule,
            lifeArea: habit.lifeArea,
          })}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1},
});
