import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {applyOpacity} from '../../styles/colors';
import {DISCIPLINE_ICONS} from '../../styles/disciplineIcons';
import {RADIUS} from '../../styles/metrics';
import {AppIcon} from './AppIcon';

/** Renders an icon on a tint of its color; `discipline` supplies both. */
export function IconTile({
  discipline,
  icon = DISCIPLINE_ICONS[discipline],
  color = discipline ?? 'primary',
  size = 40,
  isRound = false,
  style,
}) {
  const {colors} = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? RADIUS.pill : RADIUS.tile,
    backgroundColor: applyOpacity(colors[color], 0.14),
  };

  return (
    <View style={[styles.tile, tileStyle, style]}>
      <AppIcon name={icon} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
