import {useKeepAwake} from 'expo-keep-awake';
import {useImperativeHandle} from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';

import {VIDEO_BIT_RATE} from '../../../logic/media/bitRates';

/**
 * Shows the `back` or `front` camera in the `image` or `video` mode. `ref` has
 * `takePhoto()`, which resolves a URI, and `startVideo({maxDurationSec,
 * onFinish, onError})`, which resolves the function that stops the recording.
 */
export function CameraView({ref, position, mode, onReady, onError, style}) {
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BIT_RATE,
    enableAudio: true,
    fileType: 'mp4',
  });

  useKeepAwake();
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
    async startVideo(options) {
      const recorder = await videoOutput.createRecorder({
        maxDuration: options.maxDurationSec,
      });
      await recorder.startRecording(
        (filePath) => options.onFinish(`file://${filePath}`),
        options.onError,
      );
      return () => {
        if (recorder.isRecording) {
          recorder.stopRecording().catch(options.onError);
        }
      };
    },
  }));

  return (
    <Camera
      isActive
      device={position}
      outputs={[mode === 'video' ? videoOutput : photoOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      resizeMode="contain"
      onStarted={onReady}
      onError={onError}
      style={style}
    />
  );
}
