import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {IconTile} from '../../../components/media/IconTile';
import {AppText} from '../../../components/text/AppText';
import {FIXED_SHAPE_FONT_SCALE, SPACING} from '../../../styles/metrics';

/** Opens `routeName` with `params`. `badge` is drawn on the icon's corner. */
export function GroupTile({icon, color, label, routeName, params, badge}) {
  const navigation = useNavigation();

  return (
    <AppPressable
      onPress={() => navigation.navigate(routeName, params)}
      style={styles.tile}
      testID={`groupHome.tile.${routeName}`}>
      <View>
        <IconTile icon={icon} color={color} />
        <View style={styles.badge}>{badge}</View>
      </View>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 10,
  },
  label: {fontSize: 11},
  badge: {position: 'absolute', top: -6, right: -10},
});
