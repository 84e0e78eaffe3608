import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppIcon} from '../../components/media/AppIcon';
import {RADIUS} from '../../styles/metrics';

export function PlayBadge({size}) {
  const {colors, shadows} = useTheme();
  const badgeStyle = {
    width: size,
    height: size,
    backgroundColor: colors.heroButton,
  };

  return (
    <View style={[styles.badge, shadows.floating, badgeStyle]}>
      <AppIcon name="play" size={size * 0.6} color="heroSurface" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
