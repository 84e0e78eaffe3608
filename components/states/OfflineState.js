import {translate} from '../../logic/localization/translate';
import {ErrorState} from './ErrorState';

/** Replaces content that requires a connection. */
export function OfflineState({
  message = translate('common.offlineMessage'),
  ...stateProps
}) {
  return (
    <ErrorState
      icon="cloud-off-outline"
      color="primary"
      title={translate('common.offlineTitle')}
      message={message}
      {...stateProps}
    />
  );
}
