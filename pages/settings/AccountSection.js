import {LinkRow} from '../../components/lists/LinkRow';
import {ListRow} from '../../components/lists/ListRow';
import {ListSection} from '../../components/lists/ListSection';
import {useSignInMethods} from '../../data/credentials';
import {useSession} from '../../data/session/SessionContext';
import {translate} from '../../logic/localization/translate';
import {SignOutRow} from './SignOutRow';
import {SyncStatusRow} from './SyncStatusRow';

export function AccountSection() {
  const {email} = useSession();
  const {hasPassword} = useSignInMethods();

  return (
    <ListSection title={translate('settings.sections.account')}>
      {hasPassword ? (
        <LinkRow
          routeName="EmailEditor"
          icon="email-outline"
          title={translate('account.email')}
          subtitle={email}
        />
      ) : (
        <ListRow
          icon="google"
          title={translate('credentials.signedInWithGoogle')}
          subtitle={email}
        />
      )}
      {hasPassword && (
        <LinkRow
          routeName="PasswordEditor"
          icon="lock-outline"
          title={translate('credentials.password.submit')}
        />
      )}
      <SyncStatusRow />
      <SignOutRow />
    </ListSection>
  );
}
