/** A region is a center and its full spans in degrees: `{latitude, longitude, latitudeDelta, longitudeDelta}`. */
import {getLongitudeScale, KM_PER_DEGREE, wrapLongitude} from './mapGrid.js';

export const MAX_REGION_SIZE_KM = 200;

export function createSquareRegion({latitude, longitude}, sizeKm) {
  const latitudeDelta = sizeKm / KM_PER_DEGREE;
  const longitudeDelta = Math.min(
    latitudeDelta / getLongitudeScale(latitude),
    360,
  );
  return {latitude, longitude, latitudeDelta, longitudeDelta};
}

/** Returns the middle of `region`, at most `MAX_REGION_SIZE_KM` on each side. */
export function clampRegion(region) {
  const maxRegion = createSquareRegion(region, MAX_REGION_SIZE_KM);
  return {
    ...region,
    latitudeDelta: Math.min(region.latitudeDelta, maxRegion.latitudeDelta),
    longitudeDelta: Math.min(region.longitudeDelta, maxRegion.longitudeDelta),
  };
}

export function isRegionOversized(region) {
  const {latitudeDelta, longitudeDelta} = clampRegion(region);
  return (
    latitudeDelta < region.latitudeDelta ||
    longitudeDelta < region.longitudeDelta
  );
}

export function scaleRegion(region, factor) {
  const maxLatitudeDelta = 2 * (90 - Math.abs(region.latitude));
  return {
    ...region,
    latitudeDelta: Math.min(region.latitudeDelta * factor, maxLatitudeDelta),
    longitudeDelta: Math.min(region.longitudeDelta * factor, 360),
  };
}

/** Returns the equirectangular approximation, which suffices within a region. */
export function getDistanceKm(from, to) {
  const longitudeScale = getLongitudeScale((from.latitude + to.latitude) / 2);
  return (
    KM_PER_DEGREE *
    Math.hypot(
      to.latitude - from.latitude,
      wrapLongitude(to.longitude - from.longitude) * longitudeScale,
    )
  );
}

export function sortByDistance(positions, origin) {
  return [...positions].sort(
    (first, second) =>
      getDistanceKm(origin, first) - getDistanceKm(origin, second),
  );
}
