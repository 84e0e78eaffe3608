import {useNavigation} from '@react-navigation/native';

import {ErrorState} from '../../../components/states/ErrorState';
import {OfflineState} from '../../../components/states/OfflineState';
import {UnavailableState} from '../../../components/states/UnavailableState';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';
import {useIsOnline} from '../../../services/useIsOnline';

export function PreviewErrorState({error, onRetry}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (!error.details?.reason) {
    return isOnline ? (
      <ErrorState onRetry={onRetry} />
    ) : (
      <OfflineState onRetry={onRetry} />
    );
  }
  return (
    <UnavailableState
      icon="ticket-confirmation-outline"
      title={translate('groups.join.refusedTitle')}
      message={
        error.details.reason === 'invalid-input'
          ? translate('groups.join.invalidCode')
          : getRefusalMessage(error, 'groups')
      }
      actionLabel={translate('groups.join.enterCode')}
      onAction={() => navigation.replace('JoinGroup')}
    />
  );
}
