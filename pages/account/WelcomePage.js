import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Landscape} from '../../components/media/Landscape';
import {AppText} from '../../components/text/AppText';
import {useSessionStatus} from '../../data/session/SessionContext';
import {translate} from '../../logic/localization/translate';
import {MORNING_PALETTE, NIGHT_PALETTE} from '../../styles/landscapePalettes';
import {BAR_FONT_SCALE, SPACING} from '../../styles/metrics';
import {RevokedSessionActions} from './RevokedSessionActions';
import {WelcomeActions} from './WelcomeActions';

export function WelcomePage() {
  const {dark} = useTheme();
  const insets = useSafeAreaInsets();
  const isRevoked = useSessionStatus() === 'revoked';
  const palette = dark ? NIGHT_PALETTE : MORNING_PALETTE;

  // The status bar stays over the sky, which is light or dark with the theme.
  return (
    <View
      style={[
        styles.page,
        {backgroundColor: palette.sky, paddingTop: insets.top},
      ]}
      testID="welcome.page">
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.sky}>
          <AppText
            variant="brand"
            color="onPrimaryContainer"
            align="center"
            role="heading">
            {translate('navigation.appName')}
          </AppText>
          <AppText
            color="onPrimaryContainer"
            align="center"
            maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {translate('account.welcome.tagline')}
          </AppText>
        </View>
        <View style={styles.scene}>
          <Landscape skyHeight={0} />
        </View>
        <View
          style={[
            styles.ground,
            {
              backgroundColor: palette.foreground,
              paddingBottom: Math.max(insets.bottom, SPACING.sm),
            },
          ]}>
          {isRevoked ? <RevokedSessionActions /> : <WelcomeActions />}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {flexGrow: 1},
  // The title overlaps the empty top of the scene, which saves height on small phones.
  sky: {
    flexGrow: 3,
    zIndex: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    marginBottom: -SPACING.xxl,
  },
  scene: {width: '100%', aspectRatio: 5 / 3},
  // The negative margin hides the seam at a fractional scene height.
  ground: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    marginTop: -1,
  },
});
