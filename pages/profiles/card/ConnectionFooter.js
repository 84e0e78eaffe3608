import {Notice} from '../../../components/states/Notice';
import {translate} from '../../../logic/localization/translate';
import {ConnectButton} from '../../friends/ConnectButton';
import {RequestButtons} from '../../friends/RequestButtons';

/** Renders the main action toward a member who is not yet a friend. */
export function ConnectionFooter({userId, connectionQuery}) {
  const {data: connection, error, retry} = connectionQuery;

  if (error) {
    return (
      <Notice
        tone="error"
        message={translate('common.errorMessage')}
        actionLabel={translate('common.tryAgain')}
        onAction={retry}
      />
    );
  }
  return connection ? (
    <RequestButtons connection={connection} />
  ) : (
    <ConnectButton userId={userId} isDisabled={connection === undefined} />
  );
}
