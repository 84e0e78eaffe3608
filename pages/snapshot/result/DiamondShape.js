import {DISCIPLINES} from '@streamside/functions/domain/disciplines';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Polygon} from 'react-native-svg';

import {formatPoints, listScoreVertices} from '../../../logic/snapshot/diamond';
import {DIAMOND_SVG_PROPS, getOutlineProps} from './diamondStyle';

const CENTER = {x: 0, y: 0};
const GROWTH_TIMING = {duration: 900, easing: Easing.out(Easing.cubic)};

/** Clockwise from the top, as if lit from the upper left. */
const FACET_OPACITIES = [0.34, 0.5, 0.66, 0.54, 0.36, 0.2];

/** Renders the faceted diamond, which grows from its center unless Reduce Motion is on. */
export function DiamondShape({scores, previousScores}) {
  const {colors} = useTheme();
  const scale = useSharedValue(useReducedMotion() ? 1 : 0);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  const vertices = listScoreVertices(scores);

  useEffect(() => {
    scale.set(withTiming(1, GROWTH_TIMING));
  }, [scale]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, growthStyle]}
      testID="snapshotResult.diamond.shape">
      <Svg {...DIAMOND_SVG_PROPS}>
        {vertices.map((vertex, index) => (
          <Polygon
            key={DISCIPLINES[index]}
            points={formatPoints([
              CENTER,
              vertex,
              vertices[(index + 1) % vertices.length],
            ])}
            fill={colors.primary}
            fillOpacity={FACET_OPACITIES[index]}
          />
        ))}
        <Polygon
          points={formatPoints(vertices)}
          fill="none"
          {...getOutlineProps(colors)}
        />
        {previousScores && (
          <Polygon
            points={formatPoints(listScoreVertices(previousScores))}
            fill="none"
            {...getOutlineProps(colors, {isPrevious: true})}
          />
        )}
        {vertices.map(({x, y}, index) => (
          <Circle
            key={DISCIPLINES[index]}
            cx={x}
            cy={y}
            r={4.5}
            fill={colors[DISCIPLINES[index]]}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
