import {getAnswerActivityId} from '../domain/activities.js';
import {isLiveRecord} from '../domain/records.js';
import {getRequestReference} from '../sharedPrayer/prayerReferences.js';
import {getActivityCollection} from './activityReferences.js';

function hasAnswer(request) {
  return Boolean(request?.answeredAt) && isLiveRecord(request);
}

/** Withdraws the activity of an answered request once it is reopened or deleted. Takes the options of `handleRequestWrite`. */
export async function withdrawStaleAnswer({
  firestore,
  ownerId,
  requestId,
  before,
  after,
}) {
  if (!hasAnswer(before) || hasAnswer(after)) {
    return;
  }
  const request = await getRequestReference({
    firestore,
    ownerId,
    requestId,
  }).get();
  if (!hasAnswer(request.data())) {
    await getActivityCollection(firestore, ownerId)
      .doc(getAnswerActivityId(requestId))
      .delete();
  }
}
