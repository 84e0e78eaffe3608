import {useWindowDimensions} from 'react-native';

import {Chip} from '../../components/buttons/Chip';
import {translate} from '../../logic/localization/translate';
import {FIXED_SHAPE_FONT_SCALE} from '../../styles/metrics';

const FULL_LABEL_MIN_WIDTH = 360;

export function AllowanceCounter({status: {remainingCount, limit}}) {
  const {width, fontScale} = useWindowDimensions();
  const length = width / fontScale < FULL_LABEL_MIN_WIDTH ? 'short' : 'full';

  return (
    <Chip
      label={translate(`assistant.allowance.${length}`, {
        remainingCount,
        limit,
      })}
      maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      testID="assistant.allowance"
    />
  );
}
