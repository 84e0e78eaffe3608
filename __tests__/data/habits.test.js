import {readHabitDay, readStreak} from '../../data/habitLogs';
import {
  createHabit,
  restoreHabit,
  setHabitState,
  updateHabit,
} from '../../data/habits';
import {getHabitValues, getNewHabitValues} from '../../logic/habits/habitForm';
import {getHabitState, listDueHabits} from '../../logic/habits/habitState';
import {TODAY} from '../support/habits';
import {openHabitStore} from '../support/habitStore';

const TOMORROW = '2027-01-23';
const NEXT_MONTH = '2027-02-10';

function editHabit(store, {habit, changes, today = TODAY}) {
  const initialValues = getHabitValues(habit);
  const values = {...initialValues, ...changes};
  return updateHabit(store, {habitId: habit.id, initialValues, values, today});
}

async function deleteAndRestore(store, habit) {
  const deletedHabit = await store.deleteRecord('habits', habit.id);
  return restoreHabit(store, {
    habit: deletedHabit,
    today: NEXT_MONTH,
    timeZone: 'UTC',
  });
}

test('ten weekdays done stay a streak of 10 when the schedule becomes daily', async () => {
  const {store, habit} = await openHabitStore({
    days: [1, 2, 3, 4, 5],
    pattern: `${'D'.repeat(14)}?`,
  });

  const editedHabit = await editHabit(store, {
    habit,
    changes: {schedule: 'daily'},
  });

  expect(
    await readStreak(store, {habit: editedHabit, today: TODAY}),
  ).toMatchObject({length: 10, graceDates: []});
  expect(listDueHabits([editedHabit], TOMORROW)).toHaveLength(1);
});

test('five days at 1 of 1 stay a streak of 5 when the target becomes 3', async () => {
  const {store, habit} = await openHabitStore({pattern: 'DDDDD?'});

  const editedHabit = await editHabit(store, {
    habit,
    changes: {targetPerDay: 3},
  });

  const query = {habit: editedHabit, today: TODAY};
  expect(await readStreak(store, query)).toMatchObject({length: 5});
  expect(await readHabitDay(store, query)).toMatchObject({count: 0, target: 3});
});

test.each([
  ['paused', 'DDD?', 3],
  ['paused', 'DDDD', 4],
  ['archived', 'DDD?', 3],
  ['archived', 'DDDD', 4],
])(
  'weeks spent %s after %s keep the streak of %i',
  async (state, pattern, length) => {
    const {store, habit} = await openHabitStore({pattern});

    await setHabitState(store, {habit, state, today: TODAY});
    const activeHabit = await setHabitState(store, {
      habit,
      state: 'active',
      today: NEXT_MONTH,
    });

    expect(
      await readStreak(store, {habit: activeHabit, today: NEXT_MONTH}),
    ).toMatchObject({length, graceDates: []});
  },
);

test('resuming on the day of the pause cancels it', async () => {
  const {store, habit} = await openHabitStore({pattern: 'DD'});

  await setHabitState(store, {habit, state: 'paused', today: TODAY});
  const activeHabit = await setHabitState(store, {
    habit,
    state: 'active',
    today: TODAY,
  });

  expect(listDueHabits([activeHabit], TOMORROW)).toHaveLength(1);
});

test('weeks spent in Recently deleted keep the streak', async () => {
  const {store, habit} = await openHabitStore({pattern: 'DDD'});

  const restoredHabit = await deleteAndRestore(store, habit);

  expect(
    await readStreak(store, {habit: restoredHabit, today: NEXT_MONTH}),
  ).toMatchObject({length: 3, graceDates: []});
});

test('a paused habit is restored as paused', async () => {
  const {store, habit} = await openHabitStore({pauseHistory: {[TODAY]: true}});

  expect(getHabitState(await deleteAndRestore(store, habit))).toBe('paused');
});

describe('after a change in a time zone that is a day ahead', () => {
  test('a new habit is due today', async () => {
    const {store} = await openHabitStore();
    const values = getNewHabitValues({name: 'Lauds'});

    const habit = await createHabit(store, {values, now: 1, today: TOMORROW});

    expect(listDueHabits([habit], TODAY)).toEqual([habit]);
  });

  test('a raised target leaves today done', async () => {
    const {store, habit} = await openHabitStore({pattern: 'DD'});

    const editedHabit = await editHabit(store, {
      habit,
      changes: {targetPerDay: 3},
      today: TOMORROW,
    });

    expect(
      await readHabitDay(store, {habit: editedHabit, today: TODAY}),
    ).toMatchObject({isDone: true});
  });

  test('an edit made today still holds tomorrow', async () => {
    const {store, habit} = await openHabitStore();
    await editHabit(store, {
      habit,
      changes: {targetPerDay: 3},
      today: TOMORROW,
    });

    const editedHabit = await editHabit(store, {
      habit,
      changes: {targetPerDay: 2},
    });

    expect(
      await readHabitDay(store, {habit: editedHabit, today: TOMORROW}),
    ).toMatchObject({target: 2});
  });
});
