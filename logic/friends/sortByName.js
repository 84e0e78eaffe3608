/** Orders `people` by the `displayName` of the profile whose `id` is their `userId`. */
export function sortByName(people, profiles) {
  const namesById = new Map(
    profiles.map(({id, displayName}) => [id, displayName]),
  );
  const {compare} = new Intl.Collator();
  return [
    ...people
      .filter(({userId}) => namesById.has(userId))
      .sort((first, second) =>
        compare(namesById.get(first.userId), namesById.get(second.userId)),
      ),
    ...people.filter(({userId}) => !namesById.has(userId)),
  ];
}
