import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {toQR} from 'toqr';

import {LIGHT_COLORS} from '../../styles/colors';
import {RADIUS} from '../../styles/metrics';

const QUIET_ZONE_MODULE_COUNT = 4;

function createQrPath(text) {
  const modules = toQR(text);
  const columnCount = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) => {
    const x = QUIET_ZONE_MODULE_COUNT + (index % columnCount);
    const y = QUIET_ZONE_MODULE_COUNT + Math.floor(index / columnCount);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return {
    path: squares.join(''),
    extent: columnCount + 2 * QUIET_ZONE_MODULE_COUNT,
  };
}

/** Renders `text` dark on light in both themes, because some scanners reject inverted codes. */
export function QrCode({text, label, size = 198}) {
  const {path, extent} = useMemo(() => createQrPath(text), [text]);

  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={size} height={size} viewBox={`0 0 ${extent} ${extent}`}>
        <Path d={path} fill={LIGHT_COLORS.onPrimaryContainer} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
