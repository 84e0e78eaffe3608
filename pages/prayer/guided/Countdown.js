import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {formatDuration} from '../../../logic/media/duration';
import {countRemainingSeconds} from '../../../logic/prayer/guidedPrayer';
import {useServices} from '../../../services/ServicesContext';
import {BAR_FONT_SCALE, SPACING} from '../../../styles/metrics';

/** Counts down to `endTime`, then gives one haptic. It reads the clock, because timers pause in the background. */
export function Countdown({endTime}) {
  const {clock, haptics} = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const secondCount = countRemainingSeconds({endTime, now});
  const hasElapsed = secondCount === 0;

  useEffect(() => {
    if (hasElapsed) {
      haptics.triggerLightImpact();
      return undefined;
    }
    const timer = setInterval(() => setNow(clock.getNow()), 1000);
    return () => clearInterval(timer);
  }, [clock, haptics, hasElapsed]);

  return (
    <AppText
      variant="caption"
      color={hasElapsed ? 'accent' : 'onSurfaceVariant'}
      role="timer"
      maxFontSizeMultiplier={BAR_FONT_SCALE}
      style={styles.text}
      testID="guidedPrayer.countdown">
      {hasElapsed
        ? translate('prayer.guided.timeElapsed')
        : translate('prayer.guided.timeLeft', {
            time: formatDuration(secondCount),
          })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    paddingRight: SPACING.sm,
    fontVariant: ['tabular-nums'],
  },
});
