import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {MAX_LEVEL} from '../../../logic/media/waveform';
import {applyOpacity} from '../../../styles/colors';
import {RADIUS} from '../../../styles/metrics';

const BAR_WIDTH = 3;
const MIN_BAR_HEIGHT = 4;

/** The width of a bar with its gap. */
export const BAR_PITCH = 5;

/** Draws one bar per level. The first `activeCount` bars are in full color. */
export const Waveform = memo(function WaveformBars({
  levels,
  activeCount,
  height,
}) {
  const {colors} = useTheme();
  const inactiveColor = applyOpacity(colors.primary, 0.35);

  return (
    <View style={[styles.bars, {height}]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max((level / MAX_LEVEL) * height, MIN_BAR_HEIGHT),
              backgroundColor:
                index < activeCount ? colors.primary : inactiveColor,
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: {width: BAR_WIDTH, borderRadius: RADIUS.pill},
});
