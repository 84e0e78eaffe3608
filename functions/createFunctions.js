import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {createAccountDeletionFunctions} from './accountDeletion/createAccountDeletionFunctions.js';
import {createAccountExportFunctions} from './accountExport/createAccountExportFunctions.js';
import {createAssistantFunctions} from './assistant/createAssistantFunctions.js';
import {createChatFunctions} from './chat/createChatFunctions.js';
import {createActivityFunctions} from './activity/createActivityFunctions.js';
import {createBillingFunctions} from './billing/createBillingFunctions.js';
import {createContentFunctions} from './content/createContentFunctions.js';
import {createFeedFunctions} from './feed/createFeedFunctions.js';
import {createFriendFunctions} from './friends/createFriendFunctions.js';
import {createGroupFunctions} from './groups/createGroupFunctions.js';
import {createGroupReminderFunctions} from './groupReminders/createGroupReminderFunctions.js';
import {createMediaFunctions} from './media/createMediaFunctions.js';
import {createModerationFunctions} from './moderation/createModerationFunctions.js';
import {createNearbyFunctions} from './nearby/createNearbyFunctions.js';
import {createNotificationFunctions} from './notifications/createNotificationFunctions.js';
import {createProfileFunctions} from './profiles/createProfileFunctions.js';
import {createReportFunctions} from './reports/createReportFunctions.js';
import {createRetentionFunctions} from './retention/createRetentionFunctions.js';
import {createSharedPrayerFunctions} from './sharedPrayer/createSharedPrayerFunctions.js';

/**
 * Returns every Cloud Function, keyed by its deployed name. `services` are the
 * clients of the systems outside Firebase.
 */
export function createFunctions(services) {
  const app = initializeApp();
  const dependencies = {
    ...services,
    auth: getAuth(app),
    firestore: getFirestore(app),
  };
  return {
    ...createAccountDeletionFunctions(dependencies),
    ...createAccountExportFunctions(dependencies),
    ...createAssistantFunctions(dependencies),
    ...createChatFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createContentFunctions(dependencies),
    ...createModerationFunctions(dependencies),
    ...createFeedFunctions(dependencies),
    ...createGroupReminderFunctions(dependencies),
    ...createMediaFunctions(dependencies),
    ...createProfileFunctions(dependencies),
    ...createFriendFunctions(dependencies),
    ...createGroupFunctions(dependencies),
    ...createSharedPrayerFunctions(dependencies),
    ...createActivityFunctions(dependencies),
    ...createNearbyFunctions(dependencies),
    ...createNotificationFunctions(dependencies),
    ...createReportFunctions(dependencies),
    ...createRetentionFunctions(dependencies),
  };
}
