export function getGroupReference(firestore, groupId) {
  return firestore.doc(`groups/${groupId}`);
}

export function getConversationReference(firestore, groupId) {
  return firestore.doc(`conversations/${groupId}`);
}

export function getMembershipReference(firestore, groupId, userId) {
  return firestore.doc(`groups/${groupId}/memberships/${userId}`);
}

/** The copy of a membership that the member's devices pull. */
export function getMembershipCopyReference(firestore, groupId, userId) {
  return firestore.doc(`users/${userId}/groupMemberships/${groupId}`);
}

export function getBanReference(firestore, groupId, userId) {
  return firestore.doc(`groups/${groupId}/bans/${userId}`);
}

export function getMembershipCollection(firestore, groupId) {
  return firestore.collection(`groups/${groupId}/memberships`);
}

export function getHandoffCollection(firestore, groupId) {
  return firestore.collection(`groups/${groupId}/hostHandoffs`);
}

export function queryPendingHandoffs(firestore, groupId) {
  return getHandoffCollection(firestore, groupId).where(
    'status',
    '==',
    'pending',
  );
}

export function queryHostedGroups(firestore, hostId) {
  return firestore.collection('groups').where('hostId', '==', hostId);
}

export function querySubgroups(firestore, parentId) {
  return firestore.collection('groups').where('parentId', '==', parentId);
}

export function convertGroupSnapshot(snapshot) {
  return snapshot.exists ? {...snapshot.data(), id: snapshot.id} : null;
}

export function queryGroupByInviteCode(firestore, inviteCode) {
  return firestore
    .collection('groups')
    .where('inviteCode', '==', inviteCode)
    .limit(1);
}
