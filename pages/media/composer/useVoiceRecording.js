import {MEDIA_KINDS} from '@streamside/functions/domain/media';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {useSnackbar} from '../../../components/popups/useSnackbar';
import {translate} from '../../../logic/localization/translate';
import {
  convertDecibelsToLevel,
  resampleLevels,
} from '../../../logic/media/waveform';
import {useServices} from '../../../services/ServicesContext';
import {useAppStateChange} from './useAppStateChange';

const {maxDurationSec} = MEDIA_KINDS.audio;
const WAVEFORM_LENGTH = 48;

/**
 * Records while `isEnabled`. Reaching the limit or leaving the app finishes the
 * recording and passes it to `onCapture`; unmounting discards it.
 */
export function useVoiceRecording({isEnabled, onCapture}) {
  const {crashReporter, files, media} = useServices();
  const {showSnackbar} = useSnackbar();
  const recordingRef = useRef(null);
  const [meter, setMeter] = useState({elapsedSec: 0, levels: []});
  const [hasFailed, setHasFailed] = useState(false);
  const hasReachedLimit = meter.elapsedSec >= maxDurationSec;

  function handleError(error) {
    recordingRef.current = null;
    crashReporter.recordError(error);
    setHasFailed(true);
  }

  function stopRecording(onStop) {
    recordingRef.current
      ?.then((stopRecorder) => stopRecorder())
      .then(onStop, handleError);
    recordingRef.current = null;
  }

  function finishRecording() {
    const seconds = Math.min(Math.round(meter.elapsedSec), maxDurationSec);
    stopRecording((uri) =>
      onCapture({
        kind: 'audio',
        uri,
        contentType: 'audio/mp4',
        durationSec: Math.max(seconds, 1),
        waveform: resampleLevels(meter.levels, WAVEFORM_LENGTH),
      }),
    );
  }

  const startRecording = useEffectEvent(() => {
    recordingRef.current = media.startRecording(({elapsedSec, decibels}) =>
      setMeter(({levels}) => ({
        elapsedSec,
        levels: [...levels, convertDecibelsToLevel(decibels)],
      })),
    );
    recordingRef.current.catch(handleError);
    return () => stopRecording(files.removeTemporaryFile);
  });
  const finishAtLimit = useEffectEvent(() => {
    finishRecording();
    showSnackbar({
      message: translate('media.limitReached', {limit: maxDurationSec / 60}),
    });
  });

  useEffect(() => (isEnabled ? startRecording() : undefined), [isEnabled]);
  useEffect(() => {
    if (hasReachedLimit) {
      finishAtLimit();
    }
  }, [hasReachedLimit]);
  useAppStateChange('background', finishRecording);

  return {...meter, maxDurationSec, hasFailed, finishRecording};
}
