import {translate} from '../../logic/localization/translate';
import {EmptyState} from './EmptyState';

/** Reports a failure and offers Try again. */
export function ErrorState({
  title = translate('common.errorTitle'),
  message = translate('common.errorMessage'),
  onRetry,
  ...stateProps
}) {
  return (
    <EmptyState
      icon="weather-cloudy-alert"
      color="accent"
      title={title}
      message={message}
      actionLabel={translate('common.tryAgain')}
      onAction={onRetry}
      {...stateProps}
    />
  );
}
