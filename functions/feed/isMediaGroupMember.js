import {readRole} from '../groups/requireRole.js';

/** The write and read check of the media scope `group`. */
export async function isMediaGroupMember({firestore, userId, media}) {
  return (
    (await readRole({firestore, groupId: media.scope.id, userId})) !== null
  );
}
