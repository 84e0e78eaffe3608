import {Page} from '../../components/layout/Page';
import {LinkRow} from '../../components/lists/LinkRow';
import {ListSection} from '../../components/lists/ListSection';
import {useGetTimeZoneFields, useSelectedTimeZone} from '../../data/localTime';
import {useUpdateUser, useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {BibleSettingRow} from '../scripture/BibleSettingRow';
import {NotificationSettings} from '../notifications/NotificationSettings';
import {BlockedPeopleRow} from '../friends/blocked/BlockedPeopleRow';
import {OwnDataSection} from '../ownData/OwnDataSection';
import {PublicProfileRow} from '../profiles/PublicProfileRow';
import {AccountSection} from './AccountSection';
import {AppearanceRow} from './AppearanceRow';
import {ProfilePhotoRow} from './ProfilePhotoRow';
import {TimeZoneRow} from './TimeZoneRow';
import {UserSwitchRow} from './UserSwitchRow';

export function SettingsPage() {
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
      <AccountSection />
      <OwnDataSection />
    </Page>
  );
}
