import {readLocationCell} from '../../services/locationCell';

const POSITION_UNAVAILABLE_CODE = 2;

/** Returns a location service at `position`. Without one, the location is unavailable. */
export function createFakeLocation({position} = {}) {
  const geolocation = {
    getCurrentPosition: (onSuccess, onError) =>
      position
        ? onSuccess({coords: position})
        : onError({code: POSITION_UNAVAILABLE_CODE}),
  };
  return {
    openSettings: null,
    readCell: (precision) => readLocationCell(geolocation, precision),
  };
}
