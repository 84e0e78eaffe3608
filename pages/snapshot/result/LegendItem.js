import {useTheme} from 'react-native-paper';
import Svg, {Line} from 'react-native-svg';

import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {FIXED_SHAPE_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {getOutlineProps} from './diamondStyle';

const LINE_LENGTH = 18;

/** Renders a sample of a result's outline beside `label`. */
export function LegendItem({label, isPrevious}) {
  const {colors} = useTheme();

  return (
    <Row gap={SPACING.xs}>
      <Svg width={LINE_LENGTH} height={4}>
        <Line
          x1={0}
          x2={LINE_LENGTH}
          y1={2}
          y2={2}
          {...getOutlineProps(colors, {isPrevious})}
        />
      </Svg>
      <AppText variant="caption" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        {label}
      </AppText>
    </Row>
  );
}
