import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING} from '../../../styles/metrics';

/** `action` is `image`, `video` or `stop`. */
export function ShutterButton({action, ...pressableProps}) {
  const {colors} = useTheme();
  const backgroundColor = action === 'image' ? colors.onHero : colors.recording;

  return (
    <AppPressable
      aria-label={translate(`media.camera.shutter.${action}`)}
      style={[styles.ring, {borderColor: colors.onHero}]}
      testID="camera.shutter"
      {...pressableProps}>
      <View
        style={[
          action === 'stop' ? styles.square : styles.disc,
          {backgroundColor},
        ]}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  disc: {width: 60, height: 60, borderRadius: RADIUS.pill},
  square: {width: 32, height: 32, borderRadius: SPACING.sm},
});
