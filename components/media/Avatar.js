import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {applyOpacity} from '../../styles/colors';
import {RADIUS} from '../../styles/metrics';
import {AppText} from '../text/AppText';
import {AppIcon} from './AppIcon';
import {MediaImage} from './MediaImage';
import {selectBySeed} from './selectBySeed';

const TINT_COLORS = ['prayer', 'bible', 'journaling', 'serving', 'fasting'];

/** Renders `photoUrl`, or the initial of `name` on a tint selected by `seed`. */
export function Avatar({name, photoUrl, seed, size = 44, testID}) {
  const {colors} = useTheme();
  const color = selectBySeed(TINT_COLORS, seed);
  const [initial] = Array.from(name?.trim().normalize() ?? '');

  return (
    <View
      aria-hidden
      style={[
        styles.ring,
        {width: size, height: size, backgroundColor: colors.surface},
      ]}
      testID={testID}>
      <View
        style={[
          styles.tint,
          {backgroundColor: applyOpacity(colors[color], 0.14)},
        ]}>
        {initial ? (
          <AppText
            variant="badge"
            color={color}
            allowFontScaling={false}
            style={{fontSize: size * 0.38, lineHeight: size * 0.5}}>
            {initial.toUpperCase()}
          </AppText>
        ) : (
          <AppIcon name="account-outline" size={size / 2} color={color} />
        )}
        {Boolean(photoUrl) && (
          <MediaImage url={photoUrl} testID="avatar.photo" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {padding: 2, borderRadius: RADIUS.pill},
  tint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
