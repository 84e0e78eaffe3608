import {Page} from '../../components/layout/Page';
import {LinkRow} from '../../components/lists/LinkRow';
import {ListRow} from '../../components/lists/ListRow';
import {ListSection} from '../../components/lists/ListSection';
import {useGetTimeZoneFields, useSelectedTimeZone} from '../../data/localTime';
import {useSession} from '../../data/session/SessionContext';
import {useUpdateUser, useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {BibleSettingRow} from '../scripture/BibleSettingRow';
import {NotificationSettings} from '../notifications/NotificationSettings';
import {BlockedPeopleRow} from '../friends/blocked/BlockedPeopleRow';
import {PublicProfileRow} from '../profiles/PublicProfileRow';
import {AppearanceRow} from './AppearanceRow';
import {ProfilePhotoRow} from './ProfilePhotoRow';
import {SignOutRow} from './SignOutRow';
import {SyncStatusRow} from './SyncStatusRow';
import {TimeZoneRow} from './TimeZoneRow';
import {UserSwitchRow} from './UserSwitchRow';

export function SettingsPage() {
  const {email} = useSession();
  const {mutate: updateUser} = useUpdateUser();
  const displayName = useUserField('displayName');
  const selectedTimeZone = useSelectedTimeZone();
  const getTimeZoneFields = useGetTimeZoneFields();

  return (
    <Page title={translate('settings.title')} testID="settings.page">
      <ListSection title={translate('settings.sections.profile')}>
        <ProfilePhotoRow />
        <LinkRow
          routeName="NameEditor"
          icon="account-outline"
          title={translate('account.name')}
          subtitle={displayName}
          testID="settings.name"
        />
        <TimeZoneRow
          value={selectedTimeZone}
          onChange={(timeZone) => updateUser(getTimeZoneFields(timeZone))}
        />
      </ListSection>
      <ListSection title={translate('settings.sections.people')}>
        <PublicProfileRow />
        <BlockedPeopleRow />
      </ListSection>
      <NotificationSettings />
      <ListSection title={translate('settings.sections.display')}>
        <AppearanceRow />
        <UserSwitchRow field="hidesCompleted" icon="check-all" />
        <UserSwitchRow field="hidesStreaks" icon="eye-off-outline" />
      </ListSection>
      <ListSection title={translate('scripture.title')}>
        <BibleSettingRow
          field="bibleTranslation"
          icon="book-open-page-variant-outline"
        />
        <BibleSettingRow field="bibleApp" icon="open-in-new" />
      </ListSection>
      <ListSection title={translate('settings.sections.account')}>
        <ListRow
          icon="email-outline"
          title={translate('account.email')}
          subtitle={email}
        />
        <SyncStatusRow />
        <SignOutRow />
      </ListSection>
    </Page>
  );
}
