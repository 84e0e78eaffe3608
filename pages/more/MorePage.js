import {IconButton} from '../../components/buttons/IconButton';
import {Page} from '../../components/layout/Page';
import {LinkRow} from '../../components/lists/LinkRow';
import {ListSection} from '../../components/lists/ListSection';
import {translate} from '../../logic/localization/translate';
import {MessagesRow} from '../chat/MessagesRow';
import {FriendsRow} from '../friends/FriendsRow';
import {InboxRow} from '../inbox/InboxRow';
import {NearbyRow} from '../nearby/NearbyRow';
import {PlanRow} from '../billing/PlanRow';
import {RemindersRow} from '../reminders/RemindersRow';
import {ReadingPlansRow} from '../readingPlans/ReadingPlansRow';
import {SnapshotRow} from '../snapshot/SnapshotRow';
import {ProfileCard} from './ProfileCard';
import {RefusedChangesNotice} from './RefusedChangesNotice';

export function MorePage({navigation}) {
  return (
    <Page
      isTabRoot
      title={translate('more.title')}
      actions={
        <IconButton
          icon="cog-outline"
          label={translate('more.openSettings')}
          onPress={() => navigation.navigate('Settings')}
          testID="more.settingsButton"
        />
      }
      testID="more.page">
      <ProfileCard />
      <RefusedChangesNotice />
      <ListSection title={translate('more.sections.grow')}>
        <LinkRow
          routeName="Reader"
          icon="book-open-page-variant-outline"
          title={translate('scripture.title')}
        />
        <LinkRow
          routeName="Habits"
          icon="checkbox-marked-circle-outline"
          title={translate('more.habits')}
        />
        <LinkRow
          routeName="Devotionals"
          icon="weather-sunset-up"
          title={translate('devotionals.listTitle')}
        />
        <LinkRow
          routeName="Challenges"
          icon="flag-outline"
          title={translate('challenges.title')}
        />
        <LinkRow
          routeName="Library"
          icon="play-box-multiple-outline"
          title={translate('library.title')}
        />
        <SnapshotRow />
        <ReadingPlansRow />
        <LinkRow
          routeName="Assistant"
          icon="creation-outline"
          title={translate('assistant.title')}
        />
      </ListSection>
      <ListSection title={translate('more.sections.connect')}>
        <InboxRow />
        <MessagesRow />
        <FriendsRow />
        <LinkRow
          routeName="Activity"
          icon="hand-heart-outline"
          title={translate('activity.title')}
          testID="more.activity"
        />
        <NearbyRow />
      </ListSection>
      <ListSection title={translate('more.sections.you')}>
        <RemindersRow />
        <PlanRow />
        <LinkRow
          routeName="Settings"
          icon="cog-outline"
          title={translate('settings.title')}
        />
      </ListSection>
      <ListSection title={translate('more.sections.about')}>
        <LinkRow
          routeName="About"
          icon="information-outline"
          title={translate('about.title')}
        />
        <LinkRow
          routeName="Guidelines"
          icon="hand-heart-outline"
          title={translate('legal.guidelines.title')}
        />
        <LinkRow
          routeName="Terms"
          icon="file-document-outline"
          title={translate('legal.terms.title')}
        />
        <LinkRow
          routeName="Privacy"
          icon="shield-lock-outline"
          title={translate('legal.privacy.title')}
        />
      </ListSection>
    </Page>
  );
}
