import {
  getCellCenter,
  KM_PER_DEGREE,
} from '@streamside/functions/domain/mapGrid';
import {scaleRegion} from '@streamside/functions/domain/mapRegions';
import {useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {IconButton} from '../../../components/buttons/IconButton';
import {translate} from '../../../logic/localization/translate';
import {groupIntoPins} from '../../../logic/nearby/pins';
import {createHomeRegion} from '../../../logic/nearby/presence';
import {useServices} from '../../../services/ServicesContext';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../../styles/metrics';
import {MapPin} from './MapPin';

/** The map and the list share the height that the header and the filters leave. */
const HEADER_AND_FILTERS_HEIGHT = 250;
const MAP_HEIGHT_FRACTION = 0.55;

export function PeopleMap({
  presence,
  people,
  region,
  onRegionChange,
  onOpenPin,
}) {
  const {RegionMap} = useServices();
  const {colors, shadows, dark} = useTheme();
  const mapRef = useRef(null);
  const height = Math.round(
    (useWindowDimensions().height - HEADER_AND_FILTERS_HEIGHT) *
      MAP_HEIGHT_FRACTION,
  );
  const kmPerPoint = (region.latitudeDelta * KM_PER_DEGREE) / height;
  const pins = groupIntoPins({
    people,
    ownPosition: getCellCenter(presence),
    minDistanceKm: TOUCH_TARGET * kmPerPoint,
  });
  const controls = [
    {name: 'zoomIn', icon: 'plus', targetRegion: scaleRegion(region, 0.5)},
    {name: 'zoomOut', icon: 'minus', targetRegion: scaleRegion(region, 2)},
    {
      name: 'recenter',
      icon: 'crosshairs-gps',
      targetRegion: createHomeRegion(presence),
    },
  ];

  return (
    <View
      style={[
        styles.frame,
        {
          height,
          backgroundColor: colors.surfaceVariant,
          borderColor: colors.outlineVariant,
        },
      ]}
      testID="nearby.map">
      <RegionMap
        ref={mapRef}
        initialRegion={region}
        markers={pins.map((pin) => ({
          ...pin,
          element: <MapPin pin={pin} onPress={() => onOpenPin(pin)} />,
        }))}
        isDark={dark}
        onRegionChange={onRegionChange}
      />
      <View
        style={[
          styles.controls,
          shadows.card,
          {backgroundColor: colors.surface, borderColor: colors.outline},
        ]}>
        {controls.map(({name, icon, targetRegion}) => (
          <IconButton
            key={name}
            icon={icon}
            size={20}
            label={translate(`nearby.map.${name}`)}
            onPress={() => mapRef.current.showRegion(targetRegion)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden'},
  // Mapbox's logo and attribution occupy the bottom corners.
  controls: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
