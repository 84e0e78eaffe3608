import {getCommitId} from '@streamside/functions/domain/prayerCommits';

/**
 * Returns the requests of `definitions`, with IDs from `request1`, and a commit
 * for each definition that has `lastPrayedAt`.
 */
export function createPrayerRecords({userId, now}, definitions) {
  const records = {prayerRequests: [], prayerCommits: []};
  definitions.forEach(({lastPrayedAt, ...fields}, index) => {
    const request = {
      id: `request${index + 1}`,
      addedById: userId,
      title: `Request ${index + 1}`,
      details: '',
      requestedForName: '',
      osis: '',
      visibility: 'private',
      audienceIds: [],
      status: fields.answeredAt ? 'answered' : 'open',
      createdAt: now - index - 1,
      ...fields,
    };
    records.prayerRequests.push(request);
    if (lastPrayedAt) {
      records.prayerCommits.push({
        id: getCommitId(request),
        requestOwnerId: userId,
        requestId: request.id,
        userId,
        lastPrayedAt,
        steppedBack: false,
        updatedAt: fields.updatedAt,
      });
    }
  });
  return records;
}
