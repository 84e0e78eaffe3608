import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {Sheet} from '../../../components/popups/Sheet';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {Waveform} from '../voice/Waveform';
import {DeviceProblemState} from './DeviceProblemState';
import {DiscardRecordingSheet} from './DiscardRecordingSheet';
import {RecordingTimer} from './RecordingTimer';
import {useMediaPermission} from './useMediaPermission';
import {useVoiceRecording} from './useVoiceRecording';

const METER_BAR_COUNT = 44;

/** Starts recording a voice note as soon as the microphone is allowed. */
export function RecorderSheet({onCapture, onClose}) {
  const confirmation = usePopup();
  const permission = useMediaPermission('microphone');
  const {elapsedSec, maxDurationSec, levels, hasFailed, finishRecording} =
    useVoiceRecording({isEnabled: permission === 'granted', onCapture});
  const status = hasFailed ? 'failed' : permission;
  const recentLevels = levels.slice(-METER_BAR_COUNT);
  const sheetProps = {
    title: translate('media.voice.title'),
    testID: 'recorder',
  };

  if (status === 'denied' || status === 'failed') {
    return (
      <Sheet onClose={onClose} {...sheetProps}>
        <DeviceProblemState device="microphone" status={status} />
      </Sheet>
    );
  }

  return (
    <>
      <Sheet
        onClose={elapsedSec > 0 ? () => confirmation.open() : onClose}
        footer={
          <Button
            icon="stop"
            label={translate('media.voice.finish')}
            isDisabled={elapsedSec < 1}
            onPress={finishRecording}
            testID="recorder.finishButton"
          />
        }
        {...sheetProps}>
        <Card style={styles.meter}>
          <Waveform
            levels={Array.from(
              {length: METER_BAR_COUNT},
              (_, index) => recentLevels[index] ?? 0,
            )}
            activeCount={recentLevels.length}
            height={72}
          />
          <RecordingTimer
            elapsedSec={elapsedSec}
            maxDurationSec={maxDurationSec}
          />
        </Card>
      </Sheet>
      <DiscardRecordingSheet
        isOpen={confirmation.isOpen}
        onConfirm={onClose}
        onClose={confirmation.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  meter: {gap: SPACING.lg, paddingVertical: SPACING.xxl},
});
