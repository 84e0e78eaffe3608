import {isMediaParticipant} from '../chat/isMediaParticipant.js';
import {isMediaGroupMember} from '../feed/isMediaGroupMember.js';
import {listHiddenUserIds} from '../friends/relationships.js';

/**
 * Who may add a file to each scope, and who besides its owner may read it. Each
 * check receives `{firestore, userId, media}` and may return a promise.
 */
export const MEDIA_SCOPES = {
  private: {canWrite: () => true, canRead: () => false},
  conversation: {canWrite: isMediaParticipant, canRead: isMediaParticipant},
  group: {canWrite: isMediaGroupMember, canRead: isMediaGroupMember},
  profile: {
    canWrite: ({media}) => media.kind === 'image',
    canRead: async ({firestore, userId, media}) =>
      !(await listHiddenUserIds({firestore, userId})).includes(media.ownerId),
  },
};
