import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {applyOpacity} from '../../../styles/colors';
import {
  FIXED_SHAPE_FONT_SCALE,
  RADIUS,
  TOUCH_TARGET,
} from '../../../styles/metrics';
import {MemberAvatar} from '../../media/MemberAvatar';

const BORDER_WIDTH = 3;
const OWN_AREA_SIZE = 72;

/** Shows one person's photo or a count. A tinted circle marks the member's own area. */
export function MapPin({pin: {people, isOwn}, onPress}) {
  const {colors, shadows} = useTheme();
  const [person] = people;
  const count = people.length;
  const pinColors =
    count === 1
      ? {backgroundColor: colors.surface, borderColor: colors.primary}
      : {backgroundColor: colors.primary, borderColor: colors.surface};
  const areaColors = {
    backgroundColor: applyOpacity(colors.primary, 0.16),
    borderColor: applyOpacity(colors.primary, 0.5),
  };

  const button = person && (
    <AppPressable
      aria-label={translate('nearby.map.pin', {
        count,
        name: person.displayName,
      })}
      onPress={onPress}
      style={[styles.circle, styles.pin, shadows.floating, pinColors]}
      testID="nearby.pin">
      {count === 1 ? (
        <MemberAvatar
          name={person.displayName}
          storagePath={person.avatarUrl}
          seed={person.userId}
          size={TOUCH_TARGET - 2 * BORDER_WIDTH}
        />
      ) : (
        <AppText
          variant="bodyStrong"
          color="onPrimary"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {count}
        </AppText>
      )}
    </AppPressable>
  );

  if (!isOwn) {
    return button;
  }
  return (
    <View style={[styles.circle, styles.ownArea, areaColors]}>
      {button ?? (
        <View
          accessible
          role="img"
          aria-label={translate('nearby.map.ownArea')}>
          <AppIcon name="account" color="primary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pin: {width: TOUCH_TARGET, height: TOUCH_TARGET, borderWidth: BORDER_WIDTH},
  ownArea: {width: OWN_AREA_SIZE, height: OWN_AREA_SIZE, borderWidth: 1},
});
