export function sortGroupsByName(groups) {
  const {compare} = new Intl.Collator(undefined, {numeric: true});
  return [...groups].sort((first, second) => compare(first.name, second.name));
}

/** Returns the groups whose parent is not in `groups`, each with its `subgroups`, by name. */
export function nestSubgroups(groups) {
  const sortedGroups = sortGroupsByName(groups);
  const groupIds = new Set(groups.map(({id}) => id));
  return sortedGroups
    .filter(({parentId}) => !groupIds.has(parentId))
    .map((group) => ({
      ...group,
      subgroups: sortedGroups.filter(({parentId}) => parentId === group.id),
    }));
}
