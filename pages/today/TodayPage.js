import {Page} from '../../components/layout/Page';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {useToday} from '../../data/localTime';
import {useFormatters} from '../../services/useFormatters';
import {ChallengesSection} from '../challenges/today/ChallengesSection';
import {DevotionalSection} from '../devotionals/DevotionalSection';
import {HabitsSection} from '../habits/today/HabitsSection';
import {DueRemindersSection} from '../reminders/DueRemindersSection';
import {ReadingSection} from '../readingPlans/today/ReadingSection';
import {ThemeSection} from '../snapshot/ThemeSection';
import {SettingsButton} from './SettingsButton';
import {useGreeting} from './useGreeting';

/** Each section reads its own data, so a change renders only that section. */
export function TodayPage() {
  const today = useToday();
  const greeting = useGreeting();
  const {formatDate} = useFormatters();

  return (
    <Page
      isTabRoot
      title={greeting}
      subtitle={formatDate(today, 'full')}
      actions={<SettingsButton />}
      testID="today.page">
      <OfflineBanner testID="today.offlineBanner" />
      <DevotionalSection />
      <HabitsSection />
      <ChallengesSection />
      <DueRemindersSection />
      <ReadingSection />
      <ThemeSection />
    </Page>
  );
}
