import {translate} from '../localization/translate';
import {getHabitState} from './habitState';
import {groupByLifeArea} from './lifeAreas';

function createGroup(key, habits) {
  return {key, title: translate(`habits.list.${key}`), habits};
}

/** Returns the non-empty `{key, title, habits}` groups: life areas, then paused, archived and deleted. */
export function listHabitGroups({habits, deletedHabits}) {
  const filterByState = (state) =>
    habits.filter((habit) => getHabitState(habit) === state);

  return [
    ...groupByLifeArea(filterByState('active')).map((group) => ({
      key: `lifeArea.${group.lifeArea}`,
      title: group.lifeArea,
      habits: group.habits,
    })),
    createGroup('paused', filterByState('paused')),
    createGroup('archived', filterByState('archived')),
    createGroup('deleted', deletedHabits),
  ].filter((group) => group.habits.length > 0);
}
