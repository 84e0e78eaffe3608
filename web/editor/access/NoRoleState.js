import {EmptyState} from '../../../components/states/EmptyState';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {SignOutButton} from '../../../pages/account/SignOutButton';

export function NoRoleState() {
  const {email} = useSession();

  return (
    <>
      <EmptyState
        icon="lock-outline"
        title={translate('editor.noRole.title')}
        message={translate('editor.noRole.message', {email})}
        actionLabel={translate('editor.noRole.openApp')}
        onAction={() => window.location.assign('/')}
      />
      <SignOutButton />
    </>
  );
}
