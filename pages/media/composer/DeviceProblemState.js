import {ErrorState} from '../../../components/states/ErrorState';
import {PermissionDeniedState} from '../../../components/states/PermissionDeniedState';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';

const DEVICE_ICONS = {
  camera: 'camera-off-outline',
  microphone: 'microphone-off',
};

/** Explains why the `camera` or `microphone` has the status `denied` or `failed`. */
export function DeviceProblemState({device, status}) {
  const {media} = useServices();
  const stateProps = {
    icon: DEVICE_ICONS[device],
    title: translate(`media.${device}.${status}.title`),
    message: translate(`media.${device}.${status}.message`),
  };

  return status === 'denied' ? (
    <PermissionDeniedState onAction={media.openSettings} {...stateProps} />
  ) : (
    <ErrorState {...stateProps} />
  );
}
