import {
  CELL_SIZES_KM,
  getCellCenter,
} from '@streamside/functions/domain/mapGrid';
import {
  createSquareRegion,
  getDistanceKm,
  MAX_REGION_SIZE_KM,
} from '@streamside/functions/domain/mapRegions';

import {translate} from '../localization/translate';

const HOME_REGION_SIZES_KM = {approximate: 30, city: 60};

export const AREA_SIZES_KM = [
  ...Object.values(HOME_REGION_SIZES_KM),
  MAX_REGION_SIZE_KM,
];

export function createHomeRegion(presence) {
  return createSquareRegion(
    getCellCenter(presence),
    HOME_REGION_SIZES_KM[presence.precision],
  );
}

/** Returns whether a cell of `precision` cannot be derived from `presence`, which may be null. */
export function isLocationRequired(presence, precision) {
  return (
    !presence || CELL_SIZES_KM[precision] < CELL_SIZES_KM[presence.precision]
  );
}

/** Returns the city of `person`, or else their distance, to no finer than the member's own cell. */
export function describeLocation(person, ownPresence) {
  if (person.cityName) {
    return person.cityName;
  }
  const stepKm = CELL_SIZES_KM[ownPresence.precision];
  const distanceKm =
    Math.round(getDistanceKm(getCellCenter(ownPresence), person) / stepKm) *
    stepKm;
  return distanceKm === 0
    ? translate('nearby.people.sameArea')
    : translate('nearby.people.distance', {distanceKm});
}
