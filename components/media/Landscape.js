import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {getLandscapeScene} from './landscapeScene';

const WIDTH = 390;
// Taller than any box, so the drawing scales by width and ground fills the rest.
const HEIGHT = 2000;
const GRADIENT_TOP = -40;
const TILE_VIEW_BOX = '200 14 190 190';
const STREAM_PATH =
  'M246 95C222 104 284 108 262 122S250 160 330 186L390 200V170C330 160 278 142 292 124S238 104 256 94Z';
const GROUND_EDGE = 'M0 126C90 108 180 130 250 160S350 190 390 192';

/** Fills its parent with the tree and stream, below an optional `skyHeight` of plain sky. */
export function Landscape({
  seed,
  isNight,
  isTile = false,
  skyHeight,
  style,
  testID,
}) {
  const {dark} = useTheme();
  const gradientId = useId();
  const {palette, sun, ridges} = getLandscapeScene({
    seed,
    isNight: isNight ?? dark,
  });
  const top = skyHeight === undefined ? 0 : GRADIENT_TOP;

  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.box,
        {backgroundColor: palette.sky},
        style,
      ]}
      testID={testID}>
      <View style={[StyleSheet.absoluteFill, {top: skyHeight ?? 0}]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={isTile ? TILE_VIEW_BOX : `0 ${top} ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="xMidYMin slice">
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={0}
              y1={GRADIENT_TOP}
              y2={110}>
              <Stop offset={0} stopColor={palette.sky} />
              <Stop offset={1} stopColor={palette.horizon} />
            </LinearGradient>
          </Defs>
          <Rect
            y={GRADIENT_TOP}
            width={WIDTH}
            height={180}
            fill={`url(#${gradientId})`}
          />
          <Circle {...sun} r={sun.r + 16} fill={palette.sun} opacity={0.2} />
          <Circle {...sun} fill={palette.sun} />
          {ridges.map((edge, index) => (
            <Path
              key={edge}
              d={`${edge}V200H0Z`}
              fill={palette.ridges[index]}
            />
          ))}
          <Path d={STREAM_PATH} fill={palette.stream} />
          <G fill={palette.foreground}>
            <Path d={`${GROUND_EDGE}V${HEIGHT}H0Z`} />
            <Path d="M334 134l2-40h4l3 40z" />
            <Circle cx={338} cy={80} r={19} />
            <Circle cx={322} cy={95} r={14} />
            <Circle cx={355} cy={94} r={15} />
          </G>
          <G fill={palette.sun}>
            <Circle cx={331} cy={78} r={2.2} />
            <Circle cx={352} cy={92} r={2.2} />
            <Circle cx={321} cy={97} r={2.2} />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {overflow: 'hidden', pointerEvents: 'none'},
});
