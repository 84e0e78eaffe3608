/** The write and read check of the media scope `conversation`. */
export async function isMediaParticipant({firestore, userId, media}) {
  const conversation = await firestore
    .doc(`conversations/${media.scope.id}`)
    .get();
  return conversation.get('participantIds')?.includes(userId) ?? false;
}
