import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {useGuidedPrayerSettings} from '../../../data/guidedPrayerSettings';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';

export function GuidedPrayerCard({openCount}) {
  const navigation = useNavigation();
  const {requestCount, timerMinutes} = useGuidedPrayerSettings(openCount);
  const number = translate(`prayer.guided.numbers.${requestCount}`, {
    defaultValue: String(requestCount),
  });

  return (
    <Card
      tone="hero"
      onPress={() => navigation.navigate('GuidedPrayer')}
      style={styles.card}
      testID="pray.guidedCard">
      <View style={styles.text}>
        <AppText variant="subheadline" color="onHero">
          {translate('prayer.guided.invitation', {count: requestCount, number})}
        </AppText>
        <AppText variant="caption" color="onHeroVariant">
          {translate('prayer.guided.duration', {
            count: timerMinutes || requestCount,
          })}
        </AppText>
      </View>
      <AppIcon name="play-circle" size={48} color="heroAccent" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: SPACING.lg},
  text: {flex: 1},
});
