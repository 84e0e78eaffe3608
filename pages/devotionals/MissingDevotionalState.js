import {useNavigation} from '@react-navigation/native';

import {EmptyState} from '../../components/states/EmptyState';
import {translate} from '../../logic/localization/translate';
import {FirstPullGate} from '../sync/FirstPullGate';

export function MissingDevotionalState() {
  const navigation = useNavigation();

  return (
    <FirstPullGate
      collection="devotionals"
      offlineMessage={translate('devotionals.missing.offline')}
      errorMessage={translate('devotionals.missing.error')}>
      <EmptyState
        icon="weather-sunset-up"
        title={translate('devotionals.missing.title')}
        message={translate('devotionals.missing.message')}
        actionLabel={translate('devotionals.missing.action')}
        onAction={() => navigation.navigate('Reader')}
      />
    </FirstPullGate>
  );
}
