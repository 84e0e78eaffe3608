import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {Row} from '../../../components/layout/Row';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {SPACING} from '../../../styles/metrics';
import {MediaOverlay} from '../MediaOverlay';
import {DeviceProblemState} from './DeviceProblemState';
import {DiscardRecordingSheet} from './DiscardRecordingSheet';
import {RecordingTimer} from './RecordingTimer';
import {ShutterButton} from './ShutterButton';
import {useCameraCapture} from './useCameraCapture';
import {useMediaPermission} from './useMediaPermission';

const MODES = ['image', 'video'];

/** Takes one photo or video. It asks for the microphone only in the video mode. */
export function CameraOverlay({hasVideo, initialPosition, onCapture, onClose}) {
  const CameraView = useServices().media.getCameraView();
  const [setup, setSetup] = useState({
    mode: 'image',
    position: initialPosition,
  });
  const {mode, position} = setup;
  const confirmation = usePopup();
  const capture = useCameraCapture({onCapture});
  const cameraPermission = useMediaPermission('camera');
  const microphonePermission = useMediaPermission(
    'microphone',
    mode === 'video',
  );
  const isRecording = capture.status === 'recording';
  const isCapturing = isRecording || capture.status === 'busy';
  const problem = [
    {
      device: 'camera',
      status: capture.status === 'failed' ? 'failed' : cameraPermission,
    },
    {device: 'microphone', status: microphonePermission},
  ].find(({status}) => status !== 'granted');

  function changeSetup(field, value) {
    if (setup[field] !== value) {
      capture.restartCamera();
      setSetup({...setup, [field]: value});
    }
  }

  function renderHeader() {
    if (isRecording) {
      return (
        <RecordingTimer
          elapsedSec={capture.elapsedSec}
          maxDurationSec={capture.maxDurationSec}
        />
      );
    }
    return (
      hasVideo &&
      !isCapturing &&
      cameraPermission === 'granted' && (
        <SegmentedControl
          aria-label={translate('media.camera.mode')}
          options={MODES.map((value) => ({
            value,
            label: translate(`media.camera.modes.${value}`),
          }))}
          value={mode}
          onChange={(value) => changeSetup('mode', value)}
          style={styles.modes}
        />
      )
    );
  }

  return (
    <>
      <MediaOverlay
        label={translate('media.camera.title')}
        header={renderHeader()}
        onClose={isRecording ? () => confirmation.open() : onClose}
        testID="camera">
        {problem ? (
          <ScrollView contentContainerStyle={styles.problem}>
            {problem.status !== 'pending' && (
              <DeviceProblemState {...problem} />
            )}
          </ScrollView>
        ) : (
          <>
            <CameraView
              key={`${mode}-${position}`}
              ref={capture.cameraRef}
              mode={mode}
              position={position}
              onReady={capture.handleReady}
              onError={capture.handleError}
              style={styles.preview}
            />
            <Row style={styles.controls}>
              <View style={styles.side} />
              <ShutterButton
                action={isRecording ? 'stop' : mode}
                isDisabled={!isRecording && capture.status !== 'ready'}
                onPress={
                  isRecording
                    ? capture.stopVideo
                    : () => capture.startCapture(mode)
                }
              />
              <View style={styles.side}>
                <IconButton
                  icon="camera-flip-outline"
                  variant="tonal"
                  label={translate('media.camera.flip')}
                  isDisabled={isCapturing}
                  onPress={() =>
                    changeSetup(
                      'position',
                      position === 'back' ? 'front' : 'back',
                    )
                  }
                />
              </View>
            </Row>
          </>
        )}
      </MediaOverlay>
      <DiscardRecordingSheet
        isOpen={confirmation.isOpen}
        onConfirm={() => {
          capture.discardVideo();
          onClose();
        }}
        onClose={confirmation.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  modes: {width: '100%', maxWidth: 220},
  problem: {flexGrow: 1, justifyContent: 'center', padding: SPACING.lg},
  preview: {flex: 1},
  controls: {paddingVertical: SPACING.xl},
  side: {flex: 1, alignItems: 'center'},
});
