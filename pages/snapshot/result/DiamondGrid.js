import {useTheme} from 'react-native-paper';
import Svg, {G, Line, Polygon} from 'react-native-svg';

import {formatPoints, listRingVertices} from '../../../logic/snapshot/diamond';
import {MAX_SCORE} from '../../../logic/snapshot/scores';
import {DIAMOND_SVG_PROPS} from './diamondStyle';

const RING_SCORES = [25, 50, 75, MAX_SCORE];

/** Renders the rings and axes behind the diamond. */
export function DiamondGrid() {
  const {colors} = useTheme();

  return (
    <Svg {...DIAMOND_SVG_PROPS}>
      <G fill="none" stroke={colors.outline}>
        {RING_SCORES.map((score) => (
          <Polygon
            key={score}
            points={formatPoints(listRingVertices(score))}
            strokeOpacity={0.35}
          />
        ))}
        {listRingVertices(MAX_SCORE).map(({x, y}, index) => (
          <Line key={index} x1={0} y1={0} x2={x} y2={y} strokeOpacity={0.15} />
        ))}
      </G>
    </Svg>
  );
}
