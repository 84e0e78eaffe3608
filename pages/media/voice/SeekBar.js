import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {translate} from '../../../logic/localization/translate';
import {formatDuration} from '../../../logic/media/duration';
import {normalizeLevels, resampleLevels} from '../../../logic/media/waveform';
import {TOUCH_TARGET} from '../../../styles/metrics';
import {BAR_PITCH, Waveform} from './Waveform';

const STEP_SECONDS = {increment: 5, decrement: -5};
const KEY_ACTIONS = {ArrowRight: 'increment', ArrowLeft: 'decrement'};
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_SECONDS).map((name) => ({name}));

/** Renders a waveform that seeks on a tap, a drag, an arrow key or a screen reader's adjustment. */
export function SeekBar({waveform, durationSec, positionSec, onSeek}) {
  const [width, setWidth] = useState(0);
  const [dragSec, setDragSec] = useState(null);
  const barCount = Math.floor(width / BAR_PITCH);
  const levels = useMemo(
    () => normalizeLevels(resampleLevels(waveform, barCount)),
    [waveform, barCount],
  );

  function clampPosition(seconds) {
    return Math.min(Math.max(seconds, 0), durationSec);
  }

  function seekByStep(actionName) {
    if (actionName) {
      onSeek(clampPosition(positionSec + STEP_SECONDS[actionName]));
    }
  }

  function getTouchPosition({nativeEvent}) {
    return clampPosition((nativeEvent.locationX / width) * durationSec);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={translate('media.voice.position')}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={translate('media.elapsed', {
        elapsed: formatDuration(positionSec),
        total: formatDuration(durationSec),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        seekByStep(nativeEvent.actionName)
      }
      tabIndex={0}
      onKeyDown={({nativeEvent}) => seekByStep(KEY_ACTIONS[nativeEvent.key])}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={(event) => setDragSec(getTouchPosition(event))}
      onResponderTerminate={() => setDragSec(null)}
      onResponderRelease={(event) => {
        setDragSec(null);
        onSeek(getTouchPosition(event));
      }}
      style={styles.bar}>
      <Waveform
        levels={levels}
        activeCount={Math.round(
          ((dragSec ?? positionSec) / durationSec) * barCount,
        )}
        height={26}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flex: 1, height: TOUCH_TARGET, justifyContent: 'center'},
});
