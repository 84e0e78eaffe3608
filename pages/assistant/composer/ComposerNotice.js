import {Notice} from '../../../components/states/Notice';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';
import {useIsOnline} from '../../../services/useIsOnline';
import {AllowanceNotice} from './AllowanceNotice';

/** Renders the main reason why the question cannot be sent or was not answered, if there is one. */
export function ComposerNotice({
  assistant: {status, thread, error, excessLength, canSend},
  onRetry,
}) {
  const isOnline = useIsOnline();

  if (status?.remainingCount === 0) {
    return <AllowanceNotice status={status} />;
  }
  if (status?.isAvailable === false && thread.data?.length > 0) {
    return (
      <Notice
        tone="info"
        message={translate('assistant.refusals.not-configured')}
      />
    );
  }
  if (excessLength > 0) {
    return (
      <Notice
        tone="error"
        message={translate('chat.composer.tooLong', {count: excessLength})}
      />
    );
  }
  if (!isOnline) {
    // Until both have loaded, the thread shows the offline state.
    return (
      status &&
      thread.data && <OfflineBanner message={translate('assistant.offline')} />
    );
  }
  return (
    error && (
      <Notice
        tone="error"
        message={getRefusalMessage(error, 'assistant')}
        actionLabel={translate('common.tryAgain')}
        onAction={canSend ? onRetry : undefined}
      />
    )
  );
}
