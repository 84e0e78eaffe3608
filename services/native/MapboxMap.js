import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import {wrapLongitude} from '@streamside/functions/domain/mapGrid';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

const MIN_ZOOM_LEVEL = 3;
// A closer view would suggest that a pin marks an address.
const MAX_ZOOM_LEVEL = 11.5;
const ANIMATION_DURATION_MS = 300;

function convertRegionToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}) {
  return {
    ne: [longitude + longitudeDelta / 2, latitude + latitudeDelta / 2],
    sw: [longitude - longitudeDelta / 2, latitude - latitudeDelta / 2],
  };
}

function convertBoundsToRegion({ne: [east, north], sw: [west, south]}) {
  const longitudeDelta = east >= west ? east - west : east - west + 360;
  return {
    latitude: (north + south) / 2,
    longitude: wrapLongitude(west + longitudeDelta / 2),
    latitudeDelta: north - south,
    longitudeDelta,
  };
}

/** Draws `markers`, `{key, latitude, longitude, element}`. `ref` receives `showRegion(region)`. */
export function MapboxMap({
  accessToken,
  initialRegion,
  markers,
  isDark,
  onRegionChange,
  ref,
}) {
  const cameraRef = useRef(null);
  const [isConfigured, setIsConfigured] = useState(false);
  const [defaultSettings] = useState({
    bounds: convertRegionToBounds(initialRegion),
  });

  useEffect(() => {
    // On Android, setTelemetryEnabled creates a map view, which needs the token.
    setAccessToken(accessToken).then(() => {
      setTelemetryEnabled(false);
      setIsConfigured(true);
    });
  }, [accessToken]);

  useImperativeHandle(ref, () => ({
    showRegion: (region) =>
      cameraRef.current?.setCamera({
        bounds: convertRegionToBounds(region),
        animationDuration: ANIMATION_DURATION_MS,
      }),
  }));

  if (!isConfigured) {
    return null;
  }
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Light}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // Android does not clip a SurfaceView to rounded corners.
      surfaceView={false}
      onMapIdle={({properties}) =>
        onRegionChange(convertBoundsToRegion(properties.bounds))
      }>
      <Camera
        ref={cameraRef}
        defaultSettings={defaultSettings}
        minZoomLevel={MIN_ZOOM_LEVEL}
        maxZoomLevel={MAX_ZOOM_LEVEL}
      />
      {markers.map(({key, latitude, longitude, element}) => (
        <MarkerView key={key} coordinate={[longitude, latitude]} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
