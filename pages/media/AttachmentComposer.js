import {ActionSheet} from '../../components/popups/ActionSheet';
import {translate} from '../../logic/localization/translate';
import {CameraOverlay} from './composer/CameraOverlay';
import {FailureSheet} from './composer/FailureSheet';
import {PreparingIndicator} from './composer/PreparingIndicator';
import {RecorderSheet} from './composer/RecorderSheet';

/** Renders the overlays of `composer`, a result of `useAttachmentComposer`. */
export function AttachmentComposer({composer}) {
  const {overlay, hasVideo, isPreparing, failureMessages} = composer;
  const captureProps = {
    onCapture: composer.addCapture,
    onClose: composer.closeOverlay,
  };

  return (
    <>
      {overlay === 'menu' && (
        <ActionSheet
          title={translate('media.menu.title')}
          actions={[
            {
              icon: 'camera-outline',
              label: translate(`media.menu.${hasVideo ? 'camera' : 'photo'}`),
              onPress: composer.openCamera,
            },
            {
              icon: 'image-multiple-outline',
              label: translate('media.menu.library'),
              onPress: composer.openLibrary,
            },
            {
              icon: 'microphone-outline',
              label: translate('media.menu.voice'),
              onPress: composer.openRecorder,
            },
          ]}
          onClose={composer.closeOverlay}
          testID="attachmentMenu"
        />
      )}
      {overlay === 'camera' && (
        <CameraOverlay
          hasVideo={hasVideo}
          initialPosition={composer.cameraPosition}
          {...captureProps}
        />
      )}
      {overlay === 'recorder' && <RecorderSheet {...captureProps} />}
      {isPreparing && <PreparingIndicator />}
      {!isPreparing && failureMessages.length > 0 && (
        <FailureSheet
          messages={failureMessages}
          onClose={composer.clearFailures}
        />
      )}
    </>
  );
}
