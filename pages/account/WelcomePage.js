import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppPressable} from '../../components/buttons/AppPressable';
import {Button} from '../../components/buttons/Button';
import {Landscape} from '../../components/media/Landscape';
import {Notice} from '../../components/states/Notice';
import {AppText} from '../../components/text/AppText';
import {useSessionStatus} from '../../data/session/SessionContext';
import {translate} from '../../logic/localization/translate';
import {MORNING_PALETTE, NIGHT_PALETTE} from '../../styles/landscapePalettes';
import {SPACING, TOUCH_TARGET} from '../../styles/metrics';
import {GoogleButton} from './GoogleButton';

export function WelcomePage({navigation}) {
  const {dark} = useTheme();
  const insets = useSafeAreaInsets();
  const isRevoked = useSessionStatus() === 'revoked';
  const palette = dark ? NIGHT_PALETTE : MORNING_PALETTE;
  const openSignIn = () => navigation.navigate('SignIn');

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
          <AppText color="onPrimaryContainer" align="center">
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
          {isRevoked ? (
            <Notice
              icon="lock-outline"
              title={translate('account.welcome.revokedTitle')}
              message={translate('account.welcome.revokedMessage')}
            />
          ) : (
            <View style={styles.verse}>
              <AppText variant="quote" color="onHero" align="center">
                {translate('account.welcome.verse')}
              </AppText>
              <AppText variant="overline" color="onHeroVariant" align="center">
                {translate('account.welcome.verseReference')}
              </AppText>
            </View>
          )}
          <Button
            label={translate('account.welcome.signUp')}
            variant="heroLight"
            onPress={() => navigation.navigate('SignUp')}
            testID="welcome.signUpButton"
          />
          <GoogleButton variant="heroOutlined" testID="welcome.googleButton" />
          <AppPressable
            onPress={openSignIn}
            style={styles.signIn}
            testID="welcome.signInButton">
            <AppText color="onHero" align="center">
              {translate('account.welcome.hasAccount')}{' '}
              <AppText variant="bodyStrong" color="onHero">
                {translate('account.signIn.submit')}
              </AppText>
            </AppText>
          </AppPressable>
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
  verse: {
    alignSelf: 'center',
    maxWidth: 300,
    gap: SPACING.xs,
    marginBottom: SPACING.lg,
  },
  signIn: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
});
