import {useNavigation} from '@react-navigation/native';
import {translate} from '../../logic/localization/translate';
import {EmptyState} from './EmptyState';

/** Replaces content that was deleted or is no longer accessible, and offers a way back. */
export function UnavailableState(stateProps) {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="sign-direction"
      title={translate('common.unavailableTitle')}
      message={translate('common.unavailableMessage')}
      actionLabel={translate('common.goBack')}
      onAction={() => navigation.goBack()}
      {...stateProps}
    />
  );
}
