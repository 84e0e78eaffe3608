import {Page} from '../../components/layout/Page';
import {LinkRow} from '../../components/lists/LinkRow';
import {ListSection} from '../../components/lists/ListSection';
import {EmptyState} from '../../components/states/EmptyState';
import {translate} from '../../logic/localization/translate';
import {ContactRow} from '../about/ContactRow';
import {OwnDataSection} from '../ownData/OwnDataSection';
import {SignOutButton} from './SignOutButton';

export function AccountSuspendedPage() {
  return (
    <Page leading="none" testID="accountSuspended.page">
      <EmptyState
        icon="account-cancel-outline"
        title={translate('account.suspended.title')}
        message={translate('account.suspended.message')}
      />
      <OwnDataSection />
      <ListSection title={translate('account.suspended.appeal')}>
        <ContactRow />
        <LinkRow
          routeName="Guidelines"
          icon="account-group-outline"
          title={translate('legal.guidelines.title')}
        />
      </ListSection>
      <SignOutButton />
    </Page>
  );
}
