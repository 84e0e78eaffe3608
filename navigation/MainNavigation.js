import {usePurchaseRecovery} from '../data/billing/usePurchaseRecovery';
import {useDeviceTimeZoneSync} from '../data/localTime';
import {VersePreviewHost} from '../pages/scripture/VersePreviewHost';
import {ChatTasks} from './ChatTasks';
import {CommunitySync} from './CommunitySync';
import {NotificationRouter} from './NotificationRouter';
import {RouteStack} from './RouteStack';
import {LEGAL_ROUTES} from './routes/accountRoutes';
import {HABIT_ROUTES} from './routes/habitRoutes';
import {SCRIPTURE_ROUTES} from './routes/scriptureRoutes';
import {READING_PLAN_ROUTES} from './routes/readingPlanRoutes';
import {CONTENT_ROUTES} from './routes/contentRoutes';
import {OWN_DATA_ROUTES} from './routes/ownDataRoutes';
import {PRAYER_ROUTES} from './routes/prayerRoutes';
import {REMINDER_ROUTES} from './routes/reminderRoutes';
import {JOURNAL_EXPORT_ROUTES} from './routes/journalExportRoutes';
import {JOURNAL_ROUTES} from './routes/journalRoutes';
import {GROUP_ROUTES} from './routes/groupRoutes';
import {PROFILE_ROUTES} from './routes/profileRoutes';
import {CHAT_ROUTES} from './routes/chatRoutes';
import {FEED_ROUTES} from './routes/feedRoutes';
import {ACTIVITY_ROUTES} from './routes/activityRoutes';
import {NEARBY_ROUTES} from './routes/nearbyRoutes';
import {REPORT_ROUTES} from './routes/reportRoutes';
import {ASSISTANT_ROUTES} from './routes/assistantRoutes';
import {BILLING_ROUTES} from './routes/billingRoutes';
import {SETTINGS_ROUTES} from './routes/settingsRoutes';
import {SNAPSHOT_ROUTES} from './routes/snapshotRoutes';
import {TabNavigation} from './TabNavigation';
import {TABS} from './tabs';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';
import {useInitialState} from './useInitialState';

/** The tabs, then the pages that cover the tab bar and open from any tab. */
export const MAIN_ROUTES = [
  {name: 'Tabs', component: TabNavigation, routes: TABS},
  ...HABIT_ROUTES,
  ...SNAPSHOT_ROUTES,
  ...SCRIPTURE_ROUTES,
  ...READING_PLAN_ROUTES,
  ...CONTENT_ROUTES,
  ...PRAYER_ROUTES,
  ...REMINDER_ROUTES,
  ...JOURNAL_ROUTES,
  ...GROUP_ROUTES,
  ...PROFILE_ROUTES,
  ...CHAT_ROUTES,
  ...FEED_ROUTES,
  ...ACTIVITY_ROUTES,
  ...NEARBY_ROUTES,
  ...REPORT_ROUTES,
  ...ASSISTANT_ROUTES,
  ...BILLING_ROUTES,
  ...JOURNAL_EXPORT_ROUTES,
  ...SETTINGS_ROUTES,
  ...OWN_DATA_ROUTES,
  ...LEGAL_ROUTES,
];

/** Renders the member's screens, with `startRouteName` open above the tabs if given. */
export function MainNavigation({startRouteName}) {
  useDeviceTimeZoneSync();
  usePurchaseRecovery();
  const initialState = useInitialState(MAIN_ROUTES, startRouteName);

  return (
    <ThemedNavigationContainer routes={MAIN_ROUTES} initialState={initialState}>
      <RouteStack routes={MAIN_ROUTES} />
      <NotificationRouter />
      <CommunitySync />
      <VersePreviewHost />
      <ChatTasks />
    </ThemedNavigationContainer>
  );
}
