import {HOUR_MS} from '@streamside/functions/domain/durations';

import {rebuildActivity} from '../../functions/activity/rebuildFeedItems.js';
import {submitOrganizationInquiry} from '../../functions/billing/submitOrganizationInquiry.js';
import {createReport} from '../../functions/reports/createReport.js';
import {adminFirestore as firestore} from './admin.mjs';
import {createMember} from './members.mjs';
import {createTestFriendship} from './profiles.mjs';
import {writeActivity} from './sharing.mjs';

/** Creates two friends. `reporter` reports an activity of `author`, and sends an inquiry. */
export async function seedOperatorQueues({now = Date.now()} = {}) {
  const [reporter, author] = await Promise.all(
    ['Ruth Okafor', 'Victor Lane'].map((displayName) =>
      createMember({user: {displayName}, profile: true}),
    ),
  );
  await createTestFriendship({userId: reporter.uid, otherId: author.uid});
  const activity = await writeActivity({
    ownerId: author.uid,
    text: 'Send me a gift card today and I promise it will come back to you tenfold.',
  });
  await rebuildActivity({firestore, ...activity});
  const request = {firestore, userId: reporter.uid, now: now - 3 * HOUR_MS};
  await createReport({
    ...request,
    input: {
      target: {kind: 'activity', ...activity},
      reason: 'spam',
      note: 'He has asked several of us for money this week.',
    },
  });
  await submitOrganizationInquiry({
    ...request,
    claims: {email: reporter.email},
    input: {
      requestId: 'sample',
      organizationName: 'Riverbend Community Church',
      size: 'upTo500',
      contactName: 'Ruth Okafor',
      email: 'office@example.org',
      message:
        'We have about thirty small groups and would like to move them over before Lent. What would that involve?',
    },
  });
  return {reporter, author};
}
