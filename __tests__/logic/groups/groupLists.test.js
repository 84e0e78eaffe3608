import {
  nestSubgroups,
  sortGroupsByName,
} from '../../../logic/groups/groupLists';

const PARENT = {id: 'parent', name: 'Pantry', parentId: null};
const SUBGROUP = {id: 'subgroup', name: 'Drivers', parentId: 'parent'};

test('sorts names without regard to case, and their numbers by value', () => {
  const groups = [{name: 'Table 10'}, {name: 'table 2'}, {name: 'Élders'}];

  expect(sortGroupsByName(groups).map(({name}) => name)).toEqual([
    'Élders',
    'table 2',
    'Table 10',
  ]);
});

test('nests a subgroup in its parent', () => {
  expect(nestSubgroups([SUBGROUP, PARENT])).toEqual([
    {...PARENT, subgroups: [SUBGROUP]},
  ]);
});

test('lists a subgroup whose parent has not been pulled', () => {
  expect(nestSubgroups([SUBGROUP])).toEqual([{...SUBGROUP, subgroups: []}]);
});
