import {documentIdSchema, generatedIdSchema} from '../../domain/ids.js';
import {readFriendship} from '../../friends/relationships.js';
import {removeMember} from '../../groups/memberRemoval.js';
import {readRole} from '../../groups/requireRole.js';
import {filterVisiblePresences} from '../../nearby/filterVisiblePresences.js';
import {getPresenceReference} from '../../nearby/mapPresence.js';
import {getProfileReference} from '../../profiles/profileRecords.js';
import {joinTexts} from './joinTexts.js';

async function canReadPerson({firestore, userId, target: {memberId, groupId}}) {
  const friendship = await readFriendship({
    firestore,
    userId,
    otherId: memberId,
  });
  if (
    friendship?.status === 'blocked' &&
    !friendship.blockedByIds.includes(userId)
  ) {
    return false;
  }
  if (!groupId) {
    return true;
  }
  const roles = await Promise.all(
    [userId, memberId].map((id) => readRole({firestore, groupId, userId: id})),
  );
  return roles.every(Boolean);
}

async function readVisibleMapNames({firestore, userId, memberId}) {
  const presence = (
    await getPresenceReference(firestore, memberId).get()
  ).data();
  const presences = presence
    ? await filterVisiblePresences({firestore, userId, presences: [presence]})
    : [];
  return presences.flatMap(({churchName, cityName}) => [churchName, cityName]);
}

export const personKind = {
  targetFields: {
    memberId: documentIdSchema,
    groupId: generatedIdSchema.optional(),
  },

  async readTarget({firestore, userId, target}) {
    const {memberId, groupId} = target;
    const profile = (
      await getProfileReference(firestore, memberId).get()
    ).data();
    if (!profile || !(await canReadPerson({firestore, userId, target}))) {
      return null;
    }
    // A group's moderators can be outside the audience of the presence.
    const mapNames = groupId
      ? []
      : await readVisibleMapNames({firestore, userId, memberId});
    return {
      reportedUserId: memberId,
      groupId,
      content: {
        title: profile.displayName,
        text: joinTexts([`@${profile.handle}`, ...mapNames]),
        avatarUrl: profile.avatarUrl,
      },
    };
  },

  removeTarget: ({input, ...request}) =>
    removeMember({...request, input: {...input, isBanned: true}}),
};
