import {translate} from '../localization/translate';

const SUGGESTED_AREA_KEYS = ['god', 'family', 'community', 'work', 'health'];

/** Life areas that differ only in case, spacing or Unicode form are the same. */
function normalizeLifeArea(lifeArea) {
  return lifeArea.normalize().replace(/\s+/g, ' ').toLowerCase();
}

export function getDefaultLifeArea(discipline) {
  const key = discipline === 'serving' ? 'community' : 'god';
  return translate(`habits.lifeAreas.${key}`);
}

export function isSameLifeArea(lifeArea, otherLifeArea) {
  return normalizeLifeArea(lifeArea) === normalizeLifeArea(otherLifeArea);
}

/** Returns the suggested life areas, then the member's own from `habits`. */
export function listLifeAreas(habits) {
  const lifeAreas = SUGGESTED_AREA_KEYS.map((key) =>
    translate(`habits.lifeAreas.${key}`),
  );
  for (const {lifeArea} of habits) {
    if (!lifeAreas.some((other) => isSameLifeArea(lifeArea, other))) {
      lifeAreas.push(lifeArea);
    }
  }
  return lifeAreas;
}

/** Returns `{lifeArea, habits}` for each life area that has a habit. */
export function groupByLifeArea(habits) {
  return listLifeAreas(habits)
    .map((lifeArea) => ({
      lifeArea,
      habits: habits.filter((habit) =>
        isSameLifeArea(habit.lifeArea, lifeArea),
      ),
    }))
    .filter((group) => group.habits.length > 0);
}
