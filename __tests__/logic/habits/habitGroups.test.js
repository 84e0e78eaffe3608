import {listHabitGroups} from '../../../logic/habits/habitGroups';

function listTitles(habits, deletedHabits = []) {
  return listHabitGroups({habits, deletedHabits}).map(({title}) => title);
}

test('suggested life areas precede own ones, then paused, archived and deleted habits', () => {
  const habits = [
    {lifeArea: 'Work', archived: true},
    {lifeArea: 'Work', pauseHistory: {'2027-01-01': true}},
    {lifeArea: 'Choir'},
    {lifeArea: 'Family'},
  ];

  expect(listTitles(habits, [{lifeArea: 'Work'}])).toEqual([
    'Family',
    'Choir',
    'Paused',
    'Archived',
    'Recently deleted',
  ]);
});

test.each([
  ['Time with God', 'time  with god'],
  ['Caf\u00e9', 'Cafe\u0301'],
])('"%s" and "%s" are one life area', (lifeArea, variant) => {
  expect(listTitles([{lifeArea}, {lifeArea: variant}])).toEqual([lifeArea]);
});
