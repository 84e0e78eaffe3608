import {FieldValue} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';

import {
  buildSharedContent,
  hasAudience,
  isSharedRequest,
} from '../domain/prayerRequests.js';
import {createVersion, getVersionTime} from '../domain/records.js';
import {
  getFriendCopyReference,
  getGroupCopyReference,
  getRequestReference,
  getSummaryReference,
} from './prayerReferences.js';
import {readAudiences} from './readAudiences.js';

function listIds(audiences) {
  return audiences.map(({id}) => id);
}

/** Returns null when there is nothing to record. A moderator's removal lasts as long as the request. */
function buildSummary({groups, friends, removedGroupIds}) {
  const audiences = [...groups, ...friends];
  if (audiences.length === 0 && removedGroupIds.length === 0) {
    return null;
  }
  return {
    groupIds: listIds(groups),
    friendIds: listIds(friends),
    removedGroupIds,
    prayingIds: [...new Set(audiences.flatMap(({prayingIds}) => prayingIds))],
  };
}

/** Returns `{reference, fields}` for each current and former copy; `fields` is null for a former one. */
function listCopyTargets({audiences, previousIds = [], content, getReference}) {
  return [...new Set([...listIds(audiences), ...previousIds])].map(
    (audienceId) => {
      const audience = audiences.find(({id}) => id === audienceId);
      return {
        reference: getReference(audienceId),
        fields: audience ? {...content, prayingIds: audience.prayingIds} : null,
      };
    },
  );
}

function getStoredFields(snapshot) {
  if (!snapshot.exists || snapshot.get('clearedAt')) {
    return null;
  }
  const fields = snapshot.data();
  delete fields.updatedAt;
  return fields;
}

/** Skips unchanged documents, since every device in an audience reads each write. */
async function writeTargets(transaction, targets, now) {
  const snapshots = await transaction.getAll(
    ...targets.map(({reference}) => reference),
  );
  targets.forEach(({reference, fields}, index) => {
    if (!isDeepStrictEqual(getStoredFields(snapshots[index]), fields)) {
      transaction.set(reference, {
        ...(fields ?? {clearedAt: now}),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

/** The new version directly follows the stored one, so an edit queued on a device still wins. */
function writeAudienceIds(transaction, requestSnapshot, audienceIds) {
  const time =
    getVersionTime(String(requestSnapshot.get('versions.audienceIds') ?? '')) +
    1;
  transaction.update(requestSnapshot.ref, {
    audienceIds,
    'versions.audienceIds': createVersion({
      time,
      deviceId: 'server',
      sequence: 0,
    }),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/**
 * Makes every copy of one request, and its owner's summary, match current state.
 * An audience that the owner is no longer in is also removed from the request, so
 * that rejoining shares nothing. Resolves the shared content with the
 * `prayingIds` of all audiences, or null when the request is not shared.
 */
export function rebuildSharedPrayer({firestore, ownerId, requestId, now}) {
  const source = {firestore, ownerId, requestId};

  return firestore.runTransaction(async (transaction) => {
    const [requestSnapshot, previousSummary] = await transaction.getAll(
      getRequestReference(source),
      getSummaryReference(source),
    );
    const request = requestSnapshot.data();
    const isShared = isSharedRequest(request);
    const isErased = !request || Boolean(request.clearedAt);
    const removedGroupIds = isErased
      ? []
      : (previousSummary.get('removedGroupIds') ?? []);
    const content = isShared
      ? buildSharedContent({request, ownerId, requestId})
      : null;
    const selected = hasAudience(request)
      ? await readAudiences({...source, transaction}, request)
      : {groups: [], friends: []};
    const groups = isShared
      ? selected.groups.filter(({id}) => !removedGroupIds.includes(id))
      : [];
    const friends = isShared ? selected.friends : [];
    const summary = buildSummary({groups, friends, removedGroupIds});

    const targets = [
      {reference: previousSummary.ref, fields: summary},
      ...listCopyTargets({
        audiences: groups,
        previousIds: previousSummary.get('groupIds'),
        content,
        getReference: (groupId) => getGroupCopyReference(source, groupId),
      }),
      ...listCopyTargets({
        audiences: friends,
        previousIds: previousSummary.get('friendIds'),
        content,
        getReference: (friendId) => getFriendCopyReference(source, friendId),
      }),
    ];
    await writeTargets(transaction, targets, now);

    const audienceIds = listIds([...selected.groups, ...selected.friends]);
    if (
      hasAudience(request) &&
      audienceIds.length < request.audienceIds.length
    ) {
      writeAudienceIds(transaction, requestSnapshot, audienceIds);
    }
    return content && {...content, prayingIds: summary?.prayingIds ?? []};
  });
}
