import {
  nestSubgroups,
  sortGroupsByName,
} from '../../../logic/groups/groupLists';

const PARENT = {id: 'parent', name: 'Pantry', parentId: null};
const SUBGROUP = {id: 'subgroup', name: 'Drivers', parentId: 'parent'};

function sortNames(names) {
  return sortGroupsByName(names.map((name) => ({name}))).map(({name}) => name);
}

test('sorts names without regard to case or accents', () => {
  expect(sortNames(['Table', 'pantry', 'Élders'])).toEqual([
    'Élders',
    'pantry',
    'Table',
  ]);
});

test('sorts the numbers in names by value', () => {
  expect(sortNames(['Table 10', 'Table 2'])).toEqual(['Table 2', 'Table 10']);
});

test('nests a subgroup in its parent', () => {
  expect(nestSubgroups([SUBGROUP, PARENT])).toEqual([
    {...PARENT, subgroups: [SUBGROUP]},
  ]);
});

test('lists a subgroup whose parent has not been pulled', () => {
  expect(nestSubgroups([SUBGROUP])).toEqual([{...SUBGROUP, subgroups: []}]);
});
