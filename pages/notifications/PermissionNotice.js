import {Notice} from '../../components/states/Notice';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../data/notifications/permission';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';

/** For a form that requests permission itself, and only has to explain a refusal. */
export const BLOCKED_PERMISSIONS = ['denied', 'unsupported'];

const UNGRANTED_PERMISSIONS = ['undetermined', ...BLOCKED_PERMISSIONS];

/** Explains why nothing can ring, while the permission is one of `permissions`. */
export function PermissionNotice({permissions = UNGRANTED_PERMISSIONS}) {
  const {push} = useServices();
  const permission = useNotificationPermission();
  const {mutate: requestPermission} = useRequestNotificationPermission();
  if (!permissions.includes(permission)) {
    return null;
  }
  const actionPropsByPermission = {
    undetermined: {
      actionLabel: translate('notifications.undetermined.action'),
      onAction: requestPermission,
    },
    denied: {
      actionLabel: translate('common.openSettings'),
      onAction: push.openSettings,
    },
  };

  return (
    <Notice
      icon="bell-off-outline"
      title={translate(`notifications.${permission}.title`)}
      message={translate(`notifications.${permission}.message`)}
      testID={`permissionNotice.${permission}`}
      {...actionPropsByPermission[permission]}
    />
  );
}
