import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';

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
        testID={testID}>
        {value}
      </AppText>
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: {flex: 1},
});
