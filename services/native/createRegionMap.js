/** Returns the map component, or null without `accessToken`. Mapbox loads on its first render. */
export function createRegionMap(accessToken) {
  if (!accessToken) {
    return null;
  }
  return function RegionMap(mapProps) {
    const {MapboxMap} = require('./MapboxMap');
    return <MapboxMap accessToken={accessToken} {...mapProps} />;
  };
}
