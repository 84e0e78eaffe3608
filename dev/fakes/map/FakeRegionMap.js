import {
  getLongitudeScale,
  wrapLongitude,
} from '@streamside/functions/domain/mapGrid';
import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {FakeTerrain} from './FakeTerrain';

const MIN_POINTS_PER_DEGREE = 100;
const MAX_POINTS_PER_DEGREE = 5000;
const MAX_LATITUDE = 85;

function fitCamera({latitude, longitude, latitudeDelta}, height) {
  const pointsPerDegree = Math.min(
    Math.max(height / latitudeDelta, MIN_POINTS_PER_DEGREE),
    MAX_POINTS_PER_DEGREE,
  );
  return {latitude, longitude, pointsPerDegree};
}

/** Implements `services.RegionMap` over invented terrain. Dragging pans it. */
export function FakeRegionMap({
  initialRegion,
  markers,
  isDark,
  onRegionChange,
  ref,
}) {
  const [longitudeScale] = useState(getLongitudeScale(initialRegion.latitude));
  const [viewport, setViewport] = useState(null);
  const dragStartRef = useRef(null);

  function commitViewport(nextViewport) {
    const {latitude, longitude, pointsPerDegree, width, height} = nextViewport;
    setViewport(nextViewport);
    onRegionChange({
      latitude,
      longitude,
      latitudeDelta: height / pointsPerDegree,
      longitudeDelta: width / pointsPerDegree / longitudeScale,
    });
  }

  function handleLayout({nativeEvent: {layout}}) {
    const {width, height} = layout;
    // A screen that another one covers has no size in a browser.
    if (height > 0) {
      commitViewport({
        ...(viewport ?? fitCamera(initialRegion, height)),
        width,
        height,
      });
    }
  }

  function startDrag({nativeEvent: {pageX, pageY}}) {
    dragStartRef.current = {...viewport, pageX, pageY};
  }

  function getDraggedViewport({nativeEvent: {pageX, pageY}}) {
    const start = dragStartRef.current;
    const latitude =
      start.latitude + (pageY - start.pageY) / start.pointsPerDegree;
    const longitude =
      start.longitude -
      (pageX - start.pageX) / start.pointsPerDegree / longitudeScale;
    return {
      ...viewport,
      latitude: Math.min(Math.max(latitude, -MAX_LATITUDE), MAX_LATITUDE),
      longitude: wrapLongitude(longitude),
    };
  }

  function projectPosition({latitude, longitude}) {
    const {pointsPerDegree, width, height} = viewport;
    return {
      left:
        width / 2 +
        wrapLongitude(longitude - viewport.longitude) *
          longitudeScale *
          pointsPerDegree,
      top: height / 2 - (latitude - viewport.latitude) * pointsPerDegree,
    };
  }

  useImperativeHandle(ref, () => ({
    showRegion: (region) =>
      commitViewport({...viewport, ...fitCamera(region, viewport.height)}),
  }));

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={(event) => setViewport(getDraggedViewport(event))}
      onResponderRelease={(event) => commitViewport(getDraggedViewport(event))}
      testID="fakeMap">
      {viewport && (
        <>
          <FakeTerrain
            viewport={viewport}
            longitudeScale={longitudeScale}
            isDark={isDark}
          />
          {markers.map((marker) => (
            <View
              key={marker.key}
              style={[styles.marker, projectPosition(marker)]}>
              {marker.element}
            </View>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {userSelect: 'none'},
  marker: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
