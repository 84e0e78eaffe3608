import {createTestGroup, createTestId} from '../../dev/seed/groups.mjs';
import {writeMessages} from '../../dev/seed/messages.mjs';
import {createTestProfile} from '../../dev/seed/profiles.mjs';
import {createReport} from '../../functions/reports/createReport';
import {reportTargetSchema} from '../../functions/reports/reportKinds';

/** Creates a group of four, and resolves its IDs and functions that report in it. */
export async function createReportFixture(firestore) {
  const [hostId, cohostId, authorId, reporterId] = Array.from(
    {length: 4},
    createTestId,
  );
  const {id: groupId} = await createTestGroup({
    firestore,
    hostId,
    cohostIds: [cohostId],
    memberIds: [authorId, reporterId],
  });
  await Promise.all(
    [authorId, reporterId].map((userId) =>
      createTestProfile({firestore, userId}),
    ),
  );

  return {
    groupId,
    hostId,
    cohostId,
    authorId,
    reporterId,

    /** Resolves the message's report target. */
    async writeMessage({conversationId = groupId, ...fields} = {}) {
      const messageId = createTestId();
      await writeMessages({
        firestore,
        conversationId,
        messages: [{id: messageId, authorId, text: 'Reported text', ...fields}],
      });
      return {kind: 'message', conversationId, messageId};
    },

    reportTarget: (target, userId = reporterId) =>
      createReport({
        firestore,
        userId,
        now: 1000,
        input: {
          target: reportTargetSchema.parse(target),
          reason: 'spam',
          note: '',
        },
      }),

    async readReports() {
      const {docs} = await firestore
        .collection('reports')
        .where('reporterId', '==', reporterId)
        .get();
      return docs.map((snapshot) => ({...snapshot.data(), id: snapshot.id}));
    },
  };
}
