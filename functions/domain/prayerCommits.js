/** Returns the ID of a member's commit to `request`. Request IDs are unique per owner only. */
export function getCommitId({addedById, id}) {
  return `${addedById}_${id}`;
}
