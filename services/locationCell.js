import {roundToCell} from '@streamside/functions/domain/mapGrid';

const PERMISSION_DENIED_CODE = 1;
// On iOS, the timeout includes the time that the permission prompt is open.
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 30_000,
  maximumAge: 5 * 60_000,
};

/** Returns an error in the shape of a callable's refusal. */
export function createLocationError(reason) {
  return Object.assign(
    new Error(`Position request failed with reason ${reason}`),
    {details: {reason}},
  );
}

/**
 * Resolves the device's cell from `geolocation`, a W3C Geolocation object. The
 * raw position never leaves this function. Rejects with the `details.reason`
 * `location-denied` or `location-unavailable`.
 */
export function readLocationCell(geolocation, precision) {
  return new Promise((resolve, reject) => {
    geolocation.getCurrentPosition(
      ({coords}) => resolve(roundToCell(coords, precision)),
      ({code}) =>
        reject(
          createLocationError(
            code === PERMISSION_DENIED_CODE
              ? 'location-denied'
              : 'location-unavailable',
          ),
        ),
      POSITION_OPTIONS,
    );
  });
}
