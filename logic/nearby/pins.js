import {getDistanceKm} from '@streamside/functions/domain/mapRegions';

function createPin({latitude, longitude}, fields) {
  return {key: `${latitude},${longitude}`, latitude, longitude, ...fields};
}

/**
 * Returns `{key, latitude, longitude, people, isOwn}` for `ownPosition` and for each
 * occupied cell. Cells within `minDistanceKm`, whose pins would overlap, share one.
 */
export function groupIntoPins({people, ownPosition, minDistanceKm}) {
  const pins = [createPin(ownPosition, {people: [], isOwn: true})];
  for (const person of people) {
    const sharedPin = pins.find(
      (pin) => getDistanceKm(pin, person) <= minDistanceKm,
    );
    if (sharedPin) {
      sharedPin.people.push(person);
    } else {
      pins.push(createPin(person, {people: [person], isOwn: false}));
    }
  }
  return pins;
}
