import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {FIXED_SHAPE_FONT_SCALE} from '../../../styles/metrics';

export function Statistic({label, value, testID}) {
  return (
    <View
      accessible
      role="group"
      aria-label={translate('common.labelWithValue', {label, value})}
      style={styles.statistic}>
      <AppText
        variant="display"
        color="primary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        testID={testID}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        align="center"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: {flex: 1},
});
