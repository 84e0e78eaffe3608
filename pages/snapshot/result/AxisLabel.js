import {View} from 'react-native';

import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {FIXED_SHAPE_FONT_SCALE} from '../../../styles/metrics';

const TEXT_PROPS = {
  align: 'center',
  maxFontSizeMultiplier: FIXED_SHAPE_FONT_SCALE,
};

/** Renders the name and score at the end of one axis of the diamond. */
export function AxisLabel({discipline, score}) {
  return (
    <View>
      <AppText variant="caption" {...TEXT_PROPS}>
        {translate(`disciplines.${discipline}.shortName`)}
      </AppText>
      <AppText
        variant="title"
        color={discipline}
        {...TEXT_PROPS}
        testID={`snapshotResult.diamond.${discipline}`}>
        {score}
      </AppText>
    </View>
  );
}
