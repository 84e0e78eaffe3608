/** Builds a member who has used every feature. Each text that they write contains their `marker`. */
import {
  createFakeModelClient,
  FAKE_PROVIDER_NAME,
} from '../../dev/functions/modelClient';
import {createFakeReceiptVerifier} from '../../dev/functions/receiptVerifier';
import {adminAuth} from '../../dev/seed/admin.mjs';
import {createPostFields} from '../../dev/seed/feedRecords.mjs';
import {createTestGroup, createTestId} from '../../dev/seed/groups.mjs';
import {createPresenceFields} from '../../dev/seed/mapPresence.mjs';
import {writeMessages} from '../../dev/seed/messages.mjs';
import {createTestHandle, createTestProfile} from '../../dev/seed/profiles.mjs';
import {
  createHabitActivityFields,
  writeActivity,
} from '../../dev/seed/sharing.mjs';
import {rebuildActivity} from '../../functions/activity/rebuildFeedItems';
import {sendEncouragement} from '../../functions/activity/sendEncouragement';
import {askAssistant} from '../../functions/assistant/askAssistant';
import {setAssistantConsent} from '../../functions/assistant/consent';
import {verifyPurchase} from '../../functions/billing/purchaseHandlers';
import {submitOrganizationInquiry} from '../../functions/billing/submitOrganizationInquiry';
import {HOST_PRODUCT_IDS} from '../../functions/domain/billing';
import {listSchemas} from '../../functions/domain/collections';
import {getPairId} from '../../functions/domain/friends';
import {handleCommentChange} from '../../functions/feed/handleCommentChange';
import {updatePostSummary} from '../../functions/feed/postSummary';
import {blockUser} from '../../functions/friends/blocks';
import {
  acceptFriendship,
  requestFriendship,
} from '../../functions/friends/friendRequests';
import {saveGroupReminder} from '../../functions/groupReminders/groupReminders';
import {offerHandoff} from '../../functions/groups/handoffs';
import {removeMember} from '../../functions/groups/memberRemoval';
import {confirmMediaUpload} from '../../functions/media/confirmMediaUpload';
import {signMediaUpload} from '../../functions/media/signMediaUpload';
import {saveMapPresence} from '../../functions/nearby/mapPresence';
import {saveProfile} from '../../functions/profiles/saveProfile';
import {createReport} from '../../functions/reports/createReport';
import {resolveReport} from '../../functions/reports/resolveReport';
import {firestore, NOW} from './handlers';
import {saveCommit, saveRequest} from './sharing';

export {firestore, NOW};

/** The bucket's objects: key to text. */
export const objects = new Map();

export const dependencies = {
  firestore,
  auth: adminAuth,
  modelClient: createFakeModelClient(),
  receiptVerifier: createFakeReceiptVerifier(),
  mediaBucket: {
    signUploadUrl: async (key) => key,
    getObjectSize: async (key) => objects.get(key).length,
    deleteObject: async (key) => objects.delete(key),
  },
};

export function callAs(userId, handler, input, now = NOW) {
  const claims = {auth_time: NOW / 1000, email: `${userId}@example.com`};
  return handler({...dependencies, userId, claims, input, now});
}

export async function createAccount() {
  const userId = createTestId();
  await adminAuth.createUser({uid: userId});
  await createTestProfile({firestore, userId});
  return userId;
}

async function uploadPhoto(userId, {text, scope}) {
  const id = createTestId();
  const photo = {
    kind: 'image',
    storagePath: `${userId}/${id}.jpg`,
    bytes: text.length,
  };
  await callAs(userId, signMediaUpload, {
    ...photo,
    contentType: 'image/jpeg',
    scope,
  });
  objects.set(photo.storagePath, text);
  await callAs(userId, confirmMediaUpload, photo);
  return {...photo, id, createdAt: NOW, width: 4, height: 3};
}

async function writePost(authorId, {groupId, text}) {
  const postId = createTestId();
  const photo = await uploadPhoto(authorId, {
    text,
    scope: {type: 'group', id: groupId},
  });
  await firestore
    .doc(`groups/${groupId}/posts/${postId}`)
    .set(
      createPostFields({groupId, authorId, body: text, attachments: [photo]}),
    );
  return {groupId, postId};
}

async function respondToPost(userId, {post, text}) {
  const reference = firestore.doc(
    `groups/${post.groupId}/posts/${post.postId}`,
  );
  const {id: commentId} = await reference
    .collection('comments')
    .add({authorId: userId, body: text});
  await handleCommentChange({
    firestore,
    ...post,
    commentId,
    authorId: userId,
    now: NOW,
  });
  await reference.collection('reactions').doc(userId).set({userId});
  await updatePostSummary({firestore, ...post, userId, field: 'reactorIds'});
}

/** Resolves the message's report target. */
async function sendMessage(authorId, {conversationId, text}) {
  const id = createTestId();
  const attachment = await uploadPhoto(authorId, {
    text,
    scope: {type: 'conversation', id: conversationId},
  });
  await writeMessages({
    firestore,
    conversationId,
    messages: [{id, authorId, text, attachment}],
  });
  return {kind: 'message', conversationId, messageId: id};
}

function sendReport(userId, target, note = '') {
  return callAs(userId, createReport, {target, reason: 'spam', note});
}

async function shareActivity(ownerId, fields) {
  const source = await writeActivity({firestore, ownerId, ...fields});
  await rebuildActivity({firestore, ...source});
  return source;
}

async function writePrivateRecords({userId, marker}) {
  await firestore.doc(`users/${userId}`).update({timeZone: 'UTC'});
  for (const {name, scope, writer} of listSchemas()) {
    if (scope === 'account' && writer === 'owner') {
      await firestore
        .doc(`users/${userId}/${name}/record1`)
        .set({text: marker});
    }
  }
  await uploadPhoto(userId, {text: marker, scope: {type: 'private'}});
  await callAs(userId, setAssistantConsent, {providerName: FAKE_PROVIDER_NAME});
  await callAs(userId, askAssistant, {
    requestId: 'request1',
    mode: 'question',
    text: marker,
    passages: [],
  });
  await sendReport(
    userId,
    {kind: 'assistantReply', requestId: 'request1'},
    marker,
  );
}

async function buyHostPlan({userId, marker}) {
  const receipt = JSON.stringify({
    storeId: marker,
    productId: HOST_PRODUCT_IDS.yearly,
    status: 'active',
    expiresAt: NOW + 1000,
    willRenew: true,
  });
  await callAs(userId, verifyPurchase, {store: 'appStore', receipt});
  await callAs(userId, submitOrganizationInquiry, {
    requestId: 'request1',
    message: marker,
  });
}

async function connectWithPeople({userId, friendId, marker}) {
  await uploadPhoto(userId, {text: marker, scope: {type: 'profile'}});
  await callAs(userId, saveProfile, {
    displayName: marker,
    handle: marker,
    isFindable: true,
  });
  await callAs(
    userId,
    saveMapPresence,
    createPresenceFields({churchName: marker}),
  );
  await callAs(friendId, requestFriendship, {otherId: userId, kind: 'mentor'});
  await callAs(userId, acceptFriendship, {otherId: friendId});
  await callAs(userId, requestFriendship, {
    otherId: await createAccount(),
    kind: 'friend',
  });
  await callAs(userId, blockUser, {otherId: await createAccount()});
  await callAs(await createAccount(), blockUser, {otherId: userId});
}

async function shareWithFriend({userId, friendId, marker}) {
  await saveRequest(friendId, {visibility: 'friends', audienceIds: [userId]});
  await saveCommit(userId, friendId);
  await shareActivity(friendId, createHabitActivityFields([userId]));
  const phrase = 'cheering';
  await callAs(friendId, sendEncouragement, {
    ...(await shareActivity(userId, {text: marker})),
    phrase,
  });
  await callAs(userId, sendEncouragement, {
    ...(await shareActivity(friendId, {text: 'Activity'})),
    phrase,
  });

  const conversationId = getPairId(userId, friendId);
  await firestore
    .doc(`users/${friendId}/readMarkers/${conversationId}`)
    .set({peerId: userId});
  await sendReport(
    friendId,
    await sendMessage(userId, {conversationId, text: marker}),
  );
  await sendReport(
    userId,
    await sendMessage(friendId, {conversationId, text: 'Reported message'}),
    marker,
  );
}

async function participateInGroup({userId, friendId, hostId, groupId, marker}) {
  const sharing = {visibility: 'groups', audienceIds: [groupId]};
  await saveRequest(userId, {...sharing, title: marker});
  await saveCommit(hostId, userId);
  await saveRequest(userId, {
    ...sharing,
    title: marker,
    answeredAt: NOW,
    answerNote: marker,
  });
  await saveRequest(hostId, sharing);
  await saveCommit(userId, hostId);

  const ownPost = await writePost(userId, {groupId, text: marker});
  const otherPost = await writePost(friendId, {groupId, text: 'Post'});
  await respondToPost(friendId, {post: ownPost, text: 'Comment'});
  await respondToPost(userId, {post: otherPost, text: marker});
  await sendMessage(friendId, {conversationId: groupId, text: 'Message'});
  await sendMessage(userId, {conversationId: groupId, text: marker});

  await sendReport(hostId, {kind: 'post', ...otherPost});
  const {docs} = await firestore
    .collection('reports')
    .where('groupId', '==', groupId)
    .get();
  await callAs(userId, resolveReport, {
    reportId: docs[0].id,
    action: 'dismiss',
  });
  await sendReport(friendId, {kind: 'post', ...ownPost});
  await callAs(hostId, offerHandoff, {groupId, memberId: userId});
}

async function hostGroup({userId, friendId, hostedGroupId: groupId, marker}) {
  await createTestGroup({
    firestore,
    hostId: userId,
    parentId: groupId,
    memberIds: [friendId],
  });
  await sendMessage(userId, {conversationId: groupId, text: marker});
  await callAs(userId, saveGroupReminder, {
    groupId,
    reminderId: 'reminder1',
    title: marker,
    priority: 'normal',
    date: '2027-02-01',
    time: '18:30',
    timeZone: 'UTC',
    repeat: 'once',
    days: [],
  });
  await callAs(userId, offerHandoff, {groupId, memberId: friendId});
}

async function postBeforeBan({userId, hostId, marker}) {
  const {id: groupId} = await createTestGroup({
    firestore,
    hostId,
    memberIds: [userId],
  });
  await writePost(userId, {groupId, text: marker});
  await callAs(hostId, removeMember, {
    groupId,
    memberId: userId,
    isBanned: true,
  });
}

/** Resolves `{userId, marker, friendId, hostId, groupId, hostedGroupId}`. */
export async function createActiveMember() {
  const [userId, friendId, hostId] = await Promise.all(
    Array.from({length: 3}, createAccount),
  );
  const marker = createTestHandle();
  const memberIds = [friendId];
  const group = await createTestGroup({
    firestore,
    hostId,
    cohostIds: [userId],
    memberIds,
  });
  const hostedGroup = await createTestGroup({
    firestore,
    hostId: userId,
    memberIds,
    description: marker,
  });
  const member = {
    userId,
    marker,
    friendId,
    hostId,
    groupId: group.id,
    hostedGroupId: hostedGroup.id,
  };
  await writePrivateRecords(member);
  await buyHostPlan(member);
  await connectWithPeople(member);
  await shareWithFriend(member);
  await participateInGroup(member);
  await hostGroup(member);
  await postBeforeBan(member);
  return member;
}
