import {
  buildHabitChanges,
  getHabitValues,
  getNewHabitValues,
  habitSchema,
} from '../../../logic/habits/habitForm';
import {TODAY} from '../../support/habits';
import {HABIT_FIELDS} from '../../support/records';

const VALUES = getHabitValues(HABIT_FIELDS);

test.each([
  [{name: '   '}, 'habits.errors.nameRequired'],
  [{name: 'a'.repeat(61)}, 'habits.errors.tooLong'],
  [{lifeArea: ''}, 'habits.errors.lifeAreaRequired'],
  [{lifeArea: 'a'.repeat(41)}, 'habits.errors.tooLong'],
  [{schedule: 'custom', days: []}, 'habits.errors.daysRequired'],
])('habitSchema rejects %j with %s', (changes, expectedKey) => {
  const {error} = habitSchema.safeParse({...VALUES, ...changes});

  expect(error.issues.map(({message}) => message)).toEqual([expectedKey]);
});

test('habitSchema trims a name before checking its length', () => {
  const name = 'a'.repeat(60);

  expect(habitSchema.parse({...VALUES, name: ` ${name} `}).name).toBe(name);
});

test('an unknown discipline in a link becomes custom', () => {
  expect(getNewHabitValues({discipline: 'running'}).discipline).toBe('custom');
});

test('buildHabitChanges omits a field that only another device changed', () => {
  const changes = buildHabitChanges({
    habit: {...HABIT_FIELDS, lifeArea: 'Family', targetHistory: {[TODAY]: 4}},
    initialValues: VALUES,
    values: {...VALUES, name: 'Lauds'},
    today: TODAY,
  });

  expect(changes).toEqual({name: 'Lauds'});
});
