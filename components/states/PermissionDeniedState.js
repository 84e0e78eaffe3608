import {Linking} from 'react-native';
import {translate} from '../../logic/localization/translate';
import {EmptyState} from './EmptyState';

/** Explains a denied permission in `message` and offers Open Settings. */
export function PermissionDeniedState(stateProps) {
  return (
    <EmptyState
      icon="lock-outline"
      title={translate('common.permissionTitle')}
      actionLabel={translate('common.openSettings')}
      onAction={() => Linking.openSettings()}
      {...stateProps}
    />
  );
}
