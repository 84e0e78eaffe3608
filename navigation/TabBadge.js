import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppText} from '../components/text/AppText';
import {RADIUS, SPACING} from '../styles/metrics';

const MAX_SHOWN_COUNT = 9;

export function TabBadge({count, testID}) {
  const {colors} = useTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {backgroundColor: colors.primary, borderColor: colors.surface},
      ]}
      testID={testID}>
      <AppText
        variant="badge"
        color="onPrimary"
        align="center"
        allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: 0,
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
