import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {Stepper} from '../../../components/inputs/Stepper';
import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {useGuidedPrayerSettings} from '../../../data/guidedPrayerSettings';
import {useUpdateUser} from '../../../data/users';
import {translate} from '../../../logic/localization/translate';
import {
  MAX_REQUEST_COUNT,
  TIMER_MINUTES,
} from '../../../logic/prayer/guidedPrayer';
import {SPACING} from '../../../styles/metrics';
import {NightScene} from './NightScene';

export function GuidedSetup({openCount, onStart}) {
  const settings = useGuidedPrayerSettings(openCount);
  const {mutate: updateUser} = useUpdateUser();
  const {timerMinutes} = settings;

  return (
    <NightScene
      footer={
        <Button
          label={translate('prayer.guided.begin')}
          onPress={() => onStart(settings)}
          testID="guidedPrayer.beginButton"
        />
      }>
      <AppText variant="display" align="center" role="heading">
        {translate('prayer.guided.setupTitle')}
      </AppText>
      <AppText variant="writing" color="onSurfaceVariant" align="center">
        {translate('prayer.guided.setupMessage')}
      </AppText>
      <Card style={styles.options}>
        <Stepper
          label={translate('prayer.guided.count')}
          value={settings.requestCount}
          max={Math.min(openCount, MAX_REQUEST_COUNT)}
          onChange={(guidedPrayerCount) => updateUser({guidedPrayerCount})}
          testID="guidedPrayer.count"
        />
        <ChipGroup
          label={translate('prayer.guided.timer')}
          options={TIMER_MINUTES.map((value) => ({
            value,
            label:
              value === 0 ? translate('prayer.guided.timerOff') : String(value),
          }))}
          value={timerMinutes}
          tone="tonal"
          onChange={(guidedPrayerMinutes) => updateUser({guidedPrayerMinutes})}
          testID="guidedPrayer.timerOptions"
        />
      </Card>
    </NightScene>
  );
}

const styles = StyleSheet.create({
  options: {marginTop: SPACING.md},
});
