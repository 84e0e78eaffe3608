import {EmptyState} from '../../../components/states/EmptyState';
import {translate} from '../../../logic/localization/translate';
import {useShareProfile} from '../../profiles/useShareProfile';

export function ShareLinkState({title, message}) {
  const shareProfile = useShareProfile();

  return (
    <EmptyState
      icon="account-search-outline"
      title={title}
      message={message}
      actionLabel={translate('profiles.share.action')}
      actionIcon="share-variant-outline"
      actionVariant="tonal"
      onAction={shareProfile}
    />
  );
}
